// Replaces the course with the fixture topics, and expo-crypto with a seeded sequence.
// A mock applies only to modules that load after it, so this must precede every import of the app.

jest.mock('../assets/content.json', () => ({ ...jest.requireActual('./fixtures/content-file') }));
jest.mock('../src/content/topics', () => jest.requireActual('./fixtures/templates'));
jest.mock('expo-crypto', () => jest.requireActual('./fixtures/seeded-crypto'));
