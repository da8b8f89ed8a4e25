CREATE TABLE clinics (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  phone text NOT NULL,
  join_code text NOT NULL UNIQUE,
  ingest_key_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- A closed account keeps its row, which records and the audit trail refer to, but loses its
-- e-mail address and phone number.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text CHECK (role IN ('patient', 'family', 'clinician')),
  email text UNIQUE,
  phone text UNIQUE,
  display_name text NOT NULL DEFAULT '',
  language text NOT NULL DEFAULT 'en',
  -- Both hold only the keys that the user has changed.
  units jsonb NOT NULL DEFAULT '{}',
  notices jsonb NOT NULL DEFAULT '{}',
  staff_clinic_id uuid REFERENCES clinics,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  closed_at timestamptz(3),
  CHECK (staff_clinic_id IS NULL OR role = 'clinician')
);
CREATE INDEX users_staff_idx ON users (staff_clinic_id) WHERE staff_clinic_id IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE sign_in_codes (
  address text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE patients (
  id uuid PRIMARY KEY REFERENCES users,
  clinic_id uuid NOT NULL REFERENCES clinics,
  birth_date date NOT NULL,
  sex text NOT NULL CHECK (sex IN ('female', 'male', 'other')),
  modality text NOT NULL CHECK (modality IN ('CAPD', 'APD')),
  dialysis_start date NOT NULL,
  dry_weight_kg double precision NOT NULL,
  dry_weight_set_by text NOT NULL DEFAULT 'patient' CHECK (dry_weight_set_by IN ('patient', 'clinic')),
  time_zone text NOT NULL,
  -- For the care team to call. It is not verified, so it is never used for sign-in or notices.
  contact_phone text NOT NULL DEFAULT '',
  -- The clinic's overrides, [{metric, low, high}]. They are in this row so that locking the
  -- patient also reads them.
  thresholds jsonb NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX patients_clinic_idx ON patients (clinic_id);

CREATE TABLE family_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES patients,
  family_user_id uuid REFERENCES users,
  relationship text,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'active', 'revoked')),
  invite_code text UNIQUE,
  code_expires_at timestamptz(3) NOT NULL,
  linked_at timestamptz(3),
  revoked_by uuid REFERENCES users,
  CHECK ((state = 'pending') = (invite_code IS NOT NULL))
);
CREATE INDEX family_links_patient_idx ON family_links (patient_id);
CREATE INDEX family_links_user_idx ON family_links (family_user_id);
CREATE UNIQUE INDEX family_links_one_pending_idx ON family_links (patient_id) WHERE state = 'pending';
CREATE UNIQUE INDEX family_links_one_active_idx ON family_links (family_user_id) WHERE state = 'active';

CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  staff_id uuid NOT NULL REFERENCES users,
  patient_id uuid REFERENCES patients,
  action text NOT NULL CHECK (action IN ('viewed', 'changed')),
  description text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX audit_entries_clinic_idx ON audit_entries (clinic_id, created_at, id);
CREATE INDEX audit_entries_patient_idx ON audit_entries (patient_id, created_at, id);
-- A live screen reloads often, so the same view is stored once per ten-minute period.
CREATE UNIQUE INDEX audit_entries_one_view_idx ON audit_entries (
  staff_id,
  coalesce(patient_id, clinic_id),
  description,
  date_bin('10 minutes', created_at, timestamptz '2000-01-01T00:00Z')
) WHERE action = 'viewed';
