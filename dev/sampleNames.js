// Every name here is made up.
const GIVEN =
  `Aiko Bruno Carmen Dara Emeka Freya Goran Hollis Inès Jamal Keira Luca
  Maya Niko Olive Pavel Rafa Saanvi Théo Ulla Vera Wes Xin Yara Zeke Anouk Boris Cleo
  Devi Ezra Fen`.split(/\s+/);
const FAMILY =
  `Abara Brandt Costa Dubois Eze Fischer García Haddad Ito Jensen Kaya Lund
  Moreau Novak Okafor Patel Quist Rossi Sato Tran Ueda Vidal Walsh Yilmaz Zhou`.split(
    /\s+/,
  );

export function sampleNames(count, start = 0) {
  return Array.from({ length: count }, (_, offset) => {
    const index = start + offset;
    return `${GIVEN[index % GIVEN.length]} ${FAMILY[(index * 7) % FAMILY.length]}`;
  });
}

export function sampleTickets(count) {
  return Array.from(
    { length: count },
    (_, index) => `Ticket ${String(index + 1).padStart(4, "0")}`,
  );
}

export const LONGEST_NAME =
  "Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley of the Upper Wolverhampton Allotment Society 2";
