import { expect, test } from "vitest";
import { BUNDLED_LAKES, nearestVertex, routeOf, turnOffFor } from "..";
import { offsetBy } from "../../geo";
import { inOrderAhead, nearestTown, routePositionOf, townOfPlace } from "../../progress";

const { balaton } = BUNDLED_LAKES;
const route = routeOf(balaton);
const beach = balaton.places.find(({ name }) => name === "Tihany, Somosi strand")!;

test("of all bundled places, only the one nearest to the far shore is not reached from its nearest vertex", () => {
  const others = Object.values(BUNDLED_LAKES).flatMap((lake) =>
    lake.places.filter((place) => turnOffFor(routeOf(lake), place) !== nearestVertex(routeOf(lake), place)),
  );
  expect(others).toEqual([beach]);
});

test("the tip of Tihany is named after Tihany, and is half the lake's way from Szántód", () => {
  const ferry = { lat: 46.889, lon: 17.893 };
  expect([beach, ferry].map((point) => nearestTown(balaton, point))).toEqual(["Tihany", "Tihany"]);
  const index = nearestVertex(
    route,
    balaton.towns.find(({ name }) => name === "Szántód")!,
  );
  expect(inOrderAhead(route, { index, direction: null }, [beach])[0].metres).toBeGreaterThan(60_000);
});

test("each town's centre is named after that town, also where it lies kilometres from the route", () => {
  for (const lake of Object.values(BUNDLED_LAKES)) {
    expect(lake.towns.map((town) => nearestTown(lake, town))).toEqual(lake.towns.map(({ name }) => name));
  }
  const { tisza } = BUNDLED_LAKES;
  const inland = tisza.towns.find(({ name }) => name === "Tiszanána")!;
  expect(nearestTown(tisza, offsetBy(inland, -1000, 1000))).toBe("Tiszanána");
});

test.each(["Balatonboglár", "Balatonszemes", "Balatonfenyves"])("the water off %s is named after it", (name) => {
  const town = balaton.towns.find((each) => each.name === name)!;
  expect(nearestTown(balaton, offsetBy(town, 1500, 0))).toBe(name);
});

test("from the tip of Tihany, the way back and what lies ahead are on the north shore", () => {
  const [nearest] = inOrderAhead(route, routePositionOf(route, beach, []), balaton.towns);
  expect(nearest.item.name).toBe("Tihany");
});

test("a beach is in the town that its name gives, though the next town's centre is nearer", () => {
  const names = ["Siófok, Sóstói strand", "Balatonfüred, Kisfaludy strand", "Gyenesi Lidó strand"];
  const towns = names.map((name) =>
    townOfPlace(
      balaton,
      balaton.places.find((place) => place.name === name)!,
    ),
  );
  expect(towns).toEqual(["Siófok", "Balatonfüred", "Gyenesdiás"]);
});
