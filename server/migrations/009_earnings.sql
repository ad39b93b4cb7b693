ALTER TABLE organisations
  ADD partner_status text NOT NULL DEFAULT 'none' CHECK (partner_status IN ('none', 'pending', 'active', 'suspended'));

CREATE TABLE earnings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  month text NOT NULL CHECK (month ~ '^\d{4}-\d\d$'),
  currency text NOT NULL,
  -- In the currency's ISO 4217 minor unit. Negative for an adjustment.
  amount_minor bigint NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'paid')),
  UNIQUE (org_id, month, currency)
);

CREATE TABLE payees (
  org_id uuid PRIMARY KEY REFERENCES organisations,
  name text NOT NULL,
  -- ISO 3166-1 alpha-2.
  country text NOT NULL,
  email text NOT NULL,
  updated_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz NOT NULL
);
