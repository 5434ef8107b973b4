/** Filled in by scripts/service-worker.ts. */
declare const ON_DEMAND: string[];

async function register(): Promise<void> {
  await navigator.serviceWorker.register('/service-worker.js');
  const { active } = await navigator.serviceWorker.ready;
  // On a first visit the language and its fonts load before the worker is there to keep them.
  new PerformanceObserver((resources) => {
    const paths = resources.getEntries().map((entry) => new URL(entry.name).pathname);
    const urlsToCache = paths.filter((path) => ON_DEMAND.includes(path));
    if (urlsToCache.length > 0)
      active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
  }).observe({ type: 'resource', buffered: true });
}

// Where a browser refuses service workers, the app works as long as it is started online.
window.addEventListener('load', () => void register().catch(() => undefined));

export {};
