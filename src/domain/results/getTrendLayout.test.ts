import { getTrendLayout } from './getTrendLayout';

function getLayoutForDeltas(deltasSec) {
  return getTrendLayout(deltasSec.map((deltaSec) => ({ startedAt: '2027-01-02', deltaSec })));
}

test('draws an overrun above the target line and an underrun below it, on one scale', () => {
  expect(getLayoutForDeltas([72, -24])).toMatchObject({
    targetY: '74%',
    bars: [
      { y: '2%', height: '72%', isOver: true },
      { y: '74%', height: '24%', isOver: false },
    ],
  });
});

test('keeps runs visible that all ended at their target', () => {
  expect(getLayoutForDeltas([0, 0]).bars).toMatchObject([{ height: '2%' }, { height: '2%' }]);
});
