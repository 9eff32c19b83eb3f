// Like mock-course.ts, and gives the fixture templates silent narration.
import './mock-course';

jest.mock('../src/playback/template-narration', () => jest.requireActual('./fixtures/silent-narration'));
