import { getKnownPin } from './customerForm';

const PINNED_ADDRESS = { address: '12 Quarry Lane', lat: 44.48, lng: -73.18 };

test('an unchanged address keeps its pin', () => {
  expect(getKnownPin('12 Quarry Lane', PINNED_ADDRESS)).toEqual(PINNED_ADDRESS);
});

test('a changed address has no known pin', () => {
  expect(getKnownPin('14 Quarry Lane', PINNED_ADDRESS)).toBeNull();
});

test('a cleared address loses its pin and needs no geocoding', () => {
  expect(getKnownPin('', PINNED_ADDRESS)).toEqual({ address: '', lat: null, lng: null });
});
