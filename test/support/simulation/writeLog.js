/** Each write stores a unique marker in this field, which identifies that version on any device. */
export const MARKER_FIELDS = {
  job: "title",
  timeEntry: "note",
  materialLine: "text",
  measurement: "text",
  testReading: "circuit",
  diaryEntry: "workDone",
  materialOrder: "deliveryAddress",
  workReport: "pdfRef",
  materialSet: "name",
};

export const DELETED_MARKER = "deleted";

export const getMarker = (entity, record) =>
  !record || record.deleted ? DELETED_MARKER : record[MARKER_FIELDS[entity]];

/** The test oracle: every acknowledged write. A write is superseded once a user knowingly replaced or discarded it. */
export function createWriteLog() {
  const writes = [];
  let markerCount = 0;

  function supersedeWrites(id, marker, author) {
    for (const write of writes) {
      if (write.id === id && write.marker === marker && (!author || write.author === author)) write.isSuperseded = true;
    }
  }

  return {
    writes,
    supersedeWrites,
    createMarker: () => `marker ${(markerCount += 1)}`,
    /** `previous` is the version that was displayed to `author`. */
    addWrite(author, entity, id, { previous, written }) {
      supersedeWrites(id, getMarker(entity, previous));
      const marker = getMarker(entity, written);
      writes.push({ author, entity, id, jobId: written?.jobId, marker, isSuperseded: false });
    },
    countAuthors: (id) => new Set(writes.filter((write) => write.id === id).map((write) => write.author)).size,
  };
}
