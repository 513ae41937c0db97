/**
 * Makes `Date` start at `instant` and run on from there. Timers are left alone, so animations and
 * time-outs keep their speed. It is sent to the browser as text, so it uses nothing outside itself.
 */
export function shiftClock(instant) {
  const RealDate = Date;
  const offset = RealDate.parse(instant) - RealDate.now();
  const now = () => RealDate.now() + offset;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, subclass) =>
      Reflect.construct(target, args.length > 0 ? args : [now()], subclass),
    get: (target, name) => (name === 'now' ? now : target[name]),
  });
}
