import Papa from "papaparse";
import { expect, it } from "vitest";
import { writeCsv } from "..";

const cellsOf = (name: string) =>
  Papa.parse(writeCsv(["name", "count"], [{ name, count: -1 }]), { delimiter: "," }).data[1];

it.each(["=1+1", "+36 30", "-2+3", "@SUM(A1)", " =1", "\t=1", "=1\n+1", "＝1"])("%j is kept from running", (name) => {
  expect(cellsOf(name)).toEqual([`'${name}`, "-1"]);
});

it.each(["Őri Ödön", 'Kiss, "Bringás"; Anna', "a=1", "O'Neil"])("%j is left as it is", (name) => {
  expect(cellsOf(name)).toEqual([name, "-1"]);
});
