CREATE TABLE catalog_apps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  package_name text NOT NULL,
  label text COLLATE natural_order NOT NULL,
  search_text text GENERATED ALWAYS AS (fold_text(label || ' ' || package_name)) STORED,
  version_code integer NOT NULL,
  version_name text,
  -- The installer file. Null for a store reference, which is the package name.
  file_id uuid UNIQUE REFERENCES stored_files,
  managed_config jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  UNIQUE (org_id, package_name)
);
CREATE INDEX catalog_apps_list_index ON catalog_apps (org_id, label, id);

-- One row for each device and not for each app, because an inventory is always written and read whole.
CREATE TABLE app_inventories (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  apps jsonb NOT NULL,
  reported_at timestamptz NOT NULL
);

-- Every launchable app that a device has reported, so that a search never reads the fleet's inventories.
CREATE TABLE reported_apps (
  org_id uuid NOT NULL REFERENCES organizations,
  package_name text NOT NULL,
  label text COLLATE natural_order NOT NULL,
  search_text text GENERATED ALWAYS AS (fold_text(label || ' ' || package_name)) STORED,
  PRIMARY KEY (org_id, package_name)
);

CREATE INDEX commands_app_index ON commands (device_id, sequence)
  WHERE type IN ('installApp', 'uninstallApp', 'setAppConfig');
