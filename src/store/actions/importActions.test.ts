import { writeGpxRoute } from 'formats/export/gpxWriter';
import { importSelection, undoImport } from 'store/actions/importActions';

import {
  buildLargeKml,
  buildWaypoint,
  buildWaypoints,
  buildZigzag,
} from '../../../test/builders';
import { readFileContent } from '../../../test/importFile';
import {
  createStorage,
  readAfterRestart,
  startStore,
} from '../../../test/services';

const GPX = writeGpxRoute('Trip', buildZigzag(2));

const importAll = (store, content) => {
  const { document } = readFileContent(content);
  return store.dispatch(
    importSelection(document, document.points, document.routes),
  );
};

it('keeps every point of a route, whichever were imported', async () => {
  const library = [buildWaypoint('Turn 1', 36, -121)];
  const store = await startStore(createStorage({ waypoints: library }));
  const { document } = readFileContent(GPX, { library });

  await store.dispatch(
    importSelection(document, [document.points[1]], document.routes),
  );

  const { savedRoutes, waypoints } = store.getState();
  expect(savedRoutes[0].points).toMatchObject([
    { refId: library[0].id },
    { refId: waypoints[0].id },
    { kind: 'coordinate', name: 'Turn 3' },
  ]);
});

it('undoes the waypoints and routes of an import', async () => {
  const waypoints = buildWaypoints(2);
  const storage = createStorage({ waypoints });
  const store = await startStore(storage);
  await importAll(store, GPX);

  await store.dispatch(undoImport(store.getState().transient.latestImport));

  expect(await readAfterRestart(storage)).toMatchObject({
    waypoints,
    savedRoutes: [],
  });
});

it('refuses an import past 5,000 waypoints', async () => {
  const store = await startStore(
    createStorage({ waypoints: buildWaypoints(4998) }),
  );
  expect((await importAll(store, GPX)).error).toBe(
    'Legwork holds at most 5,000 waypoints, and has room for 2 more.',
  );
  expect(store.getState().waypoints).toHaveLength(4998);
});

it('refuses an import past 1.8 MB of UTF-8', async () => {
  const store = await startStore();
  expect(
    (
      await importAll(
        store,
        buildLargeKml(1200, `<description>${'富'.repeat(500)}</description>`),
      )
    ).error,
  ).toMatch('1.8 MB');
  expect(store.getState().waypoints).toEqual([]);
});
