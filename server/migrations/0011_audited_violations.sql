-- The violations that the audit log still treats as open. They outlast `violations` while a policy is being applied.
ALTER TABLE devices ADD COLUMN audited_violations text[] NOT NULL DEFAULT '{}';
UPDATE devices SET audited_violations = array_remove(violations, 'policy') WHERE violations <> '{}';
