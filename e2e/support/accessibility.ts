import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails on anything that axe rates serious or critical on the screen as it is now. */
export async function expectAccessible(page) {
  const findProblems = async () => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
      );
  };
  // Polled, because text that is still fading in has too little contrast.
  await expect.poll(findProblems, { message: `axe on ${page.url()}` }).toEqual([]);
}
