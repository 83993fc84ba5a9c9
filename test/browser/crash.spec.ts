import { test } from './preview';

test.use({ allowErrors: true });

test('a render error shows the crash screen, which leads back to Home', async ({ preview }) => {
  // A null manufacturer makes the guide throw.
  await preview.open({
    setup: { manufacturer: null },
    before: ['set asr 15:30-16:00'],
  });
  await preview.tapButton('Reliability guide');
  await preview.expectText('Something went wrong');
  await preview.tapButton('Back to Samt');
  await preview.expectText('Next: Asr at 15:30');
});
