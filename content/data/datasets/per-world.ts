import type { World } from '../simulation/world';

/** Derives something once for each world, for the several tables that are cut from it. */
export function perWorld<T extends object>(derive: (world: World) => T): (world: World) => T {
  const results = new WeakMap<World, T>();
  return (world) => {
    const result = results.get(world) ?? derive(world);
    results.set(world, result);
    return result;
  };
}
