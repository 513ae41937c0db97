export const loadLibraries = () => import('./libraries');

export type Libraries = Awaited<ReturnType<typeof loadLibraries>>;

/** Lets the screen draw before or between stretches of work. */
export const nextFrame = () => new Promise<void>((resolve) => setTimeout(resolve));
