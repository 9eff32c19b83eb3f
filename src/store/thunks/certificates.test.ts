import '../../../test/mock-course';

import { createDisk } from '../../../test/fixtures/disk';
import { createAttempt } from '../../../test/fixtures/records';
import { attemptRecorded } from '../events';
import { selectCertificateEntries, selectClaim } from '../selectors/certificates';
import { createAppStore } from '../store';
import { exchangeCertificate } from './certificates';
import { changeNickname, completeFirstRun } from './profile';

const certificate = { id: 'bright-beginner', cost: 50 };

function createStoreWithCoins(coins) {
  const store = createAppStore(createDisk());
  store.dispatch(completeFirstRun('Mia'));
  store.dispatch(attemptRecorded(createAttempt({ coins })));
  return store;
}

it('subtracts the cost from coins but not from coinsEarnedTotal', () => {
  const store = createStoreWithCoins(50);
  expect(store.dispatch(exchangeCertificate(certificate))).toBe(true);
  expect(store.getState().profile).toMatchObject({ coins: 0, coinsEarnedTotal: 50 });
});

it('rejects an exchange that costs more than the balance', () => {
  const store = createStoreWithCoins(49);
  expect(store.dispatch(exchangeCertificate(certificate))).toBe(false);
  expect(store.getState().profile.coins).toBe(49);
});

it('rejects a second exchange of the same certificate', () => {
  const store = createStoreWithCoins(120);
  store.dispatch(exchangeCertificate(certificate));
  expect(store.dispatch(exchangeCertificate(certificate))).toBe(false);
  expect(store.getState().profile.coins).toBe(70);
});

it('keeps nicknameAtClaim after the nickname changes', () => {
  const store = createStoreWithCoins(50);
  store.dispatch(exchangeCertificate(certificate));
  store.dispatch(changeNickname('Leo'));
  expect(selectClaim(store.getState(), certificate.id).nicknameAtClaim).toBe('Mia');
});

it('reports the exchange status of each certificate', () => {
  const store = createStoreWithCoins(160);
  store.dispatch(exchangeCertificate(certificate));
  const statuses = selectCertificateEntries(store.getState()).map(({ status }) => status);
  expect(statuses.slice(0, 3)).toMatchObject([
    { kind: 'owned' },
    { kind: 'affordable' },
    { kind: 'unaffordable', missingCoins: 90 },
  ]);
});
