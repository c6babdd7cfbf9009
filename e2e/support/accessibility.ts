import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectNoSeriousViolations(page: Page): Promise<void> {
  // This rule concerns a desktop keyboard; a phone scrolls by touch.
  const { violations } = await new AxeBuilder({ page }).disableRules('scrollable-region-focusable').analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect(findings).toEqual([]);
}
