import type { Page } from '@playwright/test';

interface Fiber {
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
  flags: number;
  memoizedProps: { target?: unknown } | null;
}

declare global {
  interface Window {
    rowRenderCount: number;
  }
}

/** Observes React's commits as React DevTools does. It runs in the page, before the app. */
function installRowRenderCounter(): void {
  const PERFORMED_WORK_FLAG = 1;
  const hasRenderedChildren = (fiber: Fiber): boolean => fiber.child !== fiber.alternate?.child;

  function listChildren(fiber: Fiber): Fiber[] {
    const children = [];
    for (let child = fiber.child; child; child = child.sibling) children.push(child);
    return hasRenderedChildren(fiber) ? children : [];
  }

  function hasRendered(fiber: Fiber): boolean {
    return Boolean(fiber.flags & PERFORMED_WORK_FLAG) || listChildren(fiber).some(hasRendered);
  }

  function countRenderedRows(fiber: Fiber): number {
    // FlashList passes this render target to the component around each row.
    if (fiber.memoizedProps?.target === 'Cell') return Number(hasRendered(fiber));
    return listChildren(fiber).reduce((count, child) => count + countRenderedRows(child), 0);
  }

  Object.assign(window, {
    rowRenderCount: 0,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
        window.rowRenderCount += countRenderedRows(root.current);
      },
    },
  });
}

/** Takes effect at the next navigation. */
export async function countRowRenders(phone: Page): Promise<void> {
  await phone.addInitScript(installRowRenderCounter);
}

/** Returns the number of row renders since the previous call. */
export function takeRowRenderCount(phone: Page): Promise<number> {
  return phone.evaluate(() => {
    const count = window.rowRenderCount;
    window.rowRenderCount = 0;
    return count;
  });
}
