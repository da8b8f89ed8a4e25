CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES patients,
  -- SHA-256 of the upload, so that a repeated upload is stored once.
  upload_hash bytea NOT NULL,
  jpeg bytea NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (patient_id, upload_hash)
);
ALTER TABLE files ALTER COLUMN jpeg SET STORAGE EXTERNAL;

-- The three record tables share their first eight columns:
--   written_time      the time exactly as sent, with its UTC offset; a date for a lab
--   measured_at       the same time as an instant, for ordering; UTC midnight for a lab
--   local_day         the date in written_time
--   first_updated_at  the updatedAt of the request that created the row, to recognize its replay
CREATE TABLE vitals (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  measured_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  first_updated_at timestamptz(3) NOT NULL,
  local_day date NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  written_time text NOT NULL,
  source text NOT NULL DEFAULT 'manual' CHECK (source = 'manual'),
  systolic smallint,
  diastolic smallint,
  pulse smallint,
  urine_ml smallint,
  weight_kg double precision,
  temp_c double precision,
  glucose_mmol double precision
);
CREATE INDEX vitals_patient_time_idx ON vitals (patient_id, measured_at, id) WHERE NOT deleted;

CREATE TABLE exchanges (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  measured_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  first_updated_at timestamptz(3) NOT NULL,
  local_day date NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  written_time text NOT NULL,
  source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'machine')),
  strength_pct double precision,
  fill_ml integer NOT NULL,
  drain_ml integer NOT NULL,
  uf_ml integer NOT NULL,
  effluent text CHECK (effluent IN ('clear', 'cloudy', 'bloody')),
  notes text
);
CREATE INDEX exchanges_patient_time_idx ON exchanges (patient_id, measured_at, id) WHERE NOT deleted;
CREATE INDEX exchanges_patient_day_idx ON exchanges (patient_id, local_day) INCLUDE (uf_ml)
  WHERE NOT deleted;

CREATE TABLE labs (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  measured_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  first_updated_at timestamptz(3) NOT NULL,
  local_day date NOT NULL,
  deleted boolean NOT NULL DEFAULT false,
  written_time text NOT NULL,
  test text NOT NULL,
  value double precision NOT NULL,
  unit text NOT NULL,
  photo_file_id uuid REFERENCES files
);
CREATE INDEX labs_patient_time_idx ON labs (patient_id, measured_at, id) WHERE NOT deleted;

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES patients,
  metric text NOT NULL,
  -- See getAlertSubject in core.
  subject text NOT NULL,
  urgent boolean NOT NULL,
  value double precision NOT NULL,
  rule text NOT NULL CHECK (rule IN ('high', 'low', 'cloudy', 'bloody')),
  limit_value double precision,
  lab_unit text,
  source_type text NOT NULL CHECK (source_type IN ('vital', 'exchange', 'lab')),
  source_id uuid NOT NULL,
  written_time text NOT NULL,
  state text NOT NULL CHECK (state IN ('open', 'acknowledged', 'resolved')),
  resolution text,
  retracted boolean NOT NULL DEFAULT false,
  -- The delayed notice of a non-urgent alert was queued since the alert was last raised.
  notified boolean NOT NULL DEFAULT false,
  acknowledged_at timestamptz(3),
  reviewed_at timestamptz(3),
  reviewed_by uuid REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (patient_id, metric, subject),
  CHECK ((state = 'resolved') = (resolution IS NOT NULL))
);
CREATE UNIQUE INDEX alerts_one_unresolved_idx ON alerts (patient_id, metric) WHERE state <> 'resolved';
CREATE INDEX alerts_patient_time_idx ON alerts (patient_id, created_at, id);
CREATE INDEX alerts_unreviewed_idx ON alerts (patient_id)
  WHERE reviewed_at IS NULL AND (urgent OR state <> 'resolved');

-- A patient holds a machine from since (inclusive) to until (exclusive).
CREATE TABLE machine_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  patient_id uuid NOT NULL REFERENCES patients,
  machine_serial text NOT NULL,
  since timestamptz(3) NOT NULL,
  until timestamptz(3) CHECK (until >= since),
  last_upload_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX machine_links_serial_idx ON machine_links (clinic_id, upper(machine_serial));
CREATE UNIQUE INDEX machine_links_one_holder_idx ON machine_links (clinic_id, upper(machine_serial))
  WHERE until IS NULL;
CREATE UNIQUE INDEX machine_links_one_machine_idx ON machine_links (patient_id) WHERE until IS NULL;

-- The links of one serial never overlap, so this key deduplicates by serial and start time.
CREATE TABLE machine_uploads (
  machine_link_id uuid NOT NULL REFERENCES machine_links,
  started_at timestamptz(3) NOT NULL,
  exchange_id uuid NOT NULL REFERENCES exchanges,
  PRIMARY KEY (machine_link_id, started_at)
);
