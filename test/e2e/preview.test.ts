import { startPreview } from './startPreview';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});

afterAll(() => preview?.stop());

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function measureTimerWidth(page) {
  return page.getByRole('timer').evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().width;
  });
}

test('times a Lightning talk from Start to Results', async () => {
  const page = await preview.openPage();
  await clickButton(page, 'From format');
  await clickButton(page, 'Run now: Lightning talk');
  await clickButton(page, 'Start');

  await page.clock.fastForward(20_000);
  await clickButton(page, 'Next section');
  await page.clock.fastForward(260_000);
  await clickButton(page, 'Next section');
  await page.clock.fastForward(30_000);
  await clickButton(page, 'Finish');

  expect(await page.getByText(/ of 4:00$/).textContent()).toMatch(/^4:2\d/);
});

test('reopens a paused run after a reload', async () => {
  const page = await preview.openPage();
  await clickButton(page, 'Start 10 min');
  await page.clock.fastForward(90_000);
  await clickButton(page, 'Pause');
  await page.getByRole('button', { name: 'Resume' }).click({ trial: true });
  const pausedText = await page.getByRole('timer').textContent();

  await page.reload();

  expect(await page.getByRole('timer').textContent()).toBe(pausedText);
});

test('fills the width with the countdown in portrait', async () => {
  const page = await preview.openPage();

  await clickButton(page, 'Start 5 min');

  expect((await measureTimerWidth(page)) / page.viewportSize().width).toBeCloseTo(0.9, 1);
});
