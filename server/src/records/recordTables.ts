import type { RecordByKind, RecordKind } from '@cleartide/core';

const SHARED_COLUMNS = {
  id: 'id',
  patientId: 'patient_id',
  updatedAt: 'updated_at',
  deleted: 'deleted',
};

/** The column of each wire field. A kind's table has the kind's name. */
export const RECORD_COLUMNS: { [Kind in RecordKind]: Record<keyof RecordByKind[Kind], string> } = {
  vitals: {
    ...SHARED_COLUMNS,
    takenAt: 'written_time',
    source: 'source',
    systolic: 'systolic',
    diastolic: 'diastolic',
    pulse: 'pulse',
    weightKg: 'weight_kg',
    tempC: 'temp_c',
    urineMl: 'urine_ml',
    glucoseMmol: 'glucose_mmol',
  },
  exchanges: {
    ...SHARED_COLUMNS,
    startedAt: 'written_time',
    source: 'source',
    strengthPct: 'strength_pct',
    fillMl: 'fill_ml',
    drainMl: 'drain_ml',
    ufMl: 'uf_ml',
    effluent: 'effluent',
    notes: 'notes',
  },
  labs: {
    ...SHARED_COLUMNS,
    sampledOn: 'written_time',
    test: 'test',
    value: 'value',
    unit: 'unit',
    photoFileId: 'photo_file_id',
  },
};

function createTableSql(kind: RecordKind) {
  const entries = Object.entries(RECORD_COLUMNS[kind]);
  const updatedColumns = [...entries.map(([, column]) => column), 'measured_at', 'local_day'];
  const insertedColumns = [...updatedColumns, 'first_updated_at'];
  return {
    fields: entries.map(([field]) => field),
    selectSql: `SELECT ${entries.map(([field, column]) => `${column} AS "${field}"`).join(', ')} FROM ${kind}`,
    // The WHERE clause keeps one patient from overwriting another's row by reusing its id.
    upsertSql: `INSERT INTO ${kind} (${insertedColumns.join(', ')})
      VALUES (${insertedColumns.map((_, index) => `$${index + 1}`).join(', ')})
      ON CONFLICT (id) DO UPDATE
        SET ${updatedColumns
          .filter((column) => column !== 'id')
          .map((column) => `${column} = excluded.${column}`)
          .join(', ')}
      WHERE ${kind}.patient_id = excluded.patient_id AND $${insertedColumns.length + 1}`,
  };
}

/** The values of `upsertSql` are `fields`, then measured_at, local_day, first_updated_at and canReplace. */
export const RECORD_TABLES = {
  vitals: createTableSql('vitals'),
  exchanges: createTableSql('exchanges'),
  labs: createTableSql('labs'),
};
