-- The newest label of each drug, route and release form. A label for several routes has a row
-- for each.
CREATE TABLE drug_labels (
  -- Normalized names with their salts, sorted.
  ingredients text[] NOT NULL,
  route text NOT NULL,
  release_form text NOT NULL CHECK (release_form IN ('immediate', 'extended', 'delayed')),
  -- See getLookupKey.
  lookup_key text NOT NULL,
  generic_name text NOT NULL,
  -- Every route of the label, not only this row's.
  label_routes text[] NOT NULL,
  effective_date date NOT NULL,
  -- openFDA's id. It decides between labels of one date, whatever the order of the files.
  source_id text NOT NULL,
  -- [{key, text}], in display order.
  sections jsonb NOT NULL,
  -- A label that did not come from an import. The next import deletes it.
  provisional boolean NOT NULL,
  PRIMARY KEY (lookup_key, ingredients, route, release_form)
);
