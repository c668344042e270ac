import { createTapGate, isSwipe } from "../tapGate";

it("times the gap from the last accepted tap", () => {
  const gate = createTapGate();
  expect([0, 300, 600, 999, 1000].map((time) => gate.accept(time))).toEqual([
    true,
    false,
    true,
    false,
    true,
  ]);
});

it("tells a drifting press from a swipe", () => {
  expect(isSwipe({ x: 0, y: 0 }, { x: 18, y: 18 })).toBe(false);
  expect(isSwipe({ x: 0, y: 0 }, { x: 50, y: 0 })).toBe(true);
});
