CREATE TABLE care_records (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  author_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('followup', 'assessment', 'prescription', 'advice')),
  body text NOT NULL,
  regimen text,
  medications jsonb NOT NULL,
  exchanges jsonb NOT NULL,
  published_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  withdrawn_at timestamptz(3)
);
CREATE INDEX care_records_patient_time_idx ON care_records (patient_id, published_at, id);

CREATE TABLE care_record_reads (
  care_record_id uuid NOT NULL REFERENCES care_records,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (care_record_id, user_id)
);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients,
  sender_id uuid NOT NULL REFERENCES users,
  sender_role text NOT NULL CHECK (sender_role IN ('patient', 'family', 'clinician')),
  text text,
  image_file_id uuid REFERENCES files,
  -- Strictly increasing within a thread.
  sent_at timestamptz(3) NOT NULL,
  -- When the care team read a patient's or relative's message, or the patient a clinician's.
  read_at timestamptz(3),
  -- The message was still unread at its check, so a notice covers it.
  notified boolean NOT NULL DEFAULT false,
  -- The care team has neither replied nor marked the thread as needing no reply.
  awaiting_reply boolean NOT NULL
);
CREATE INDEX messages_patient_time_idx ON messages (patient_id, sent_at, id);
CREATE INDEX messages_unread_idx ON messages (patient_id, sent_at) WHERE read_at IS NULL;
CREATE INDEX messages_awaiting_reply_idx ON messages (patient_id, sent_at) WHERE awaiting_reply;

-- How far a patient or relative has read, for their own unread count.
CREATE TABLE thread_positions (
  patient_id uuid NOT NULL REFERENCES patients,
  user_id uuid NOT NULL REFERENCES users,
  read_until timestamptz(3) NOT NULL,
  PRIMARY KEY (patient_id, user_id)
);

CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  clinic_id uuid NOT NULL REFERENCES clinics,
  title text NOT NULL,
  category text NOT NULL,
  body_html text NOT NULL,
  model_written boolean NOT NULL,
  published_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX articles_clinic_time_idx ON articles (clinic_id, updated_at, id);

CREATE TABLE bookmarks (
  user_id uuid NOT NULL REFERENCES users,
  article_id uuid NOT NULL REFERENCES articles ON DELETE CASCADE,
  PRIMARY KEY (user_id, article_id)
);
