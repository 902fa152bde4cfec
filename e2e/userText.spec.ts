import { seedFixture } from '@knotyard/server/test/support/fixture';
import {
  createPayloadTexts,
  INJECTED_SELECTOR,
  PAYLOADS,
} from '@knotyard/server/test/support/payloads';
import { expect, test } from './support/fixtures';
import { signIn } from './support/signIn';

test('markup, SQL, CRLF and javascript links in user text are shown as text', async ({
  page,
  server,
}) => {
  const shortTexts = createPayloadTexts(PAYLOADS.markup);
  const longTexts = createPayloadTexts(Object.values(PAYLOADS).join(' '));
  const getText = fieldName =>
    (fieldName.endsWith('Body') ? longTexts : shortTexts).getText(fieldName);
  const fixture = await seedFixture(server, getText);
  const fieldNamesByPath = {
    '/': ['productName', 'tagline'],
    [`/products/${fixture.product.id}`]: ['ownerName', 'tierName', 'noteText'],
    [`/tools/${fixture.tool.id}`]: ['toolName', 'toolCategory', 'priceNote'],
    [`/stack-reports/${fixture.stackReport.id}`]: ['toolName'],
    '/directory': ['investorName'],
    [`/conversations/${fixture.conversation.id}`]: [
      'senderName',
      'messageBody',
    ],
    [`/threads/${fixture.thread.id}`]: [
      'threadTitle',
      'threadBody',
      'postBody',
    ],
    [`/articles/${fixture.article.id}`]: ['articleTitle', 'articleBody'],
  };
  await signIn(page, server, fixture.owner.email);

  for (const [path, fieldNames] of Object.entries(fieldNamesByPath)) {
    await page.goto(path);

    for (const fieldName of fieldNames) {
      await expect(
        page.locator('body'),
        `${fieldName} at ${path}`,
      ).toContainText(getText(fieldName), {
        useInnerText: true,
        ignoreCase: true,
      });
    }
    await expect(page.locator(INJECTED_SELECTOR)).toHaveCount(0);
  }
});
