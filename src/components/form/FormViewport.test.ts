import {calculateRevealDistance} from './FormViewport';

// With its margins of 12 and 40, this viewport shows 112 to 460.
const VIEWPORT = {top: 100, bottom: 500};

test('does not scroll for a visible field', () => {
  expect(calculateRevealDistance({top: 200, bottom: 280}, VIEWPORT)).toBe(0);
});

test('scrolls down until a covered field clears the footer', () => {
  expect(calculateRevealDistance({top: 480, bottom: 560}, VIEWPORT)).toBe(100);
});

test('scrolls up to a field above the viewport', () => {
  expect(calculateRevealDistance({top: 12, bottom: 92}, VIEWPORT)).toBe(-100);
});

test('shows the top of a field that is taller than the viewport', () => {
  expect(calculateRevealDistance({top: 312, bottom: 900}, VIEWPORT)).toBe(200);
});
