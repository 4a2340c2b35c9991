-- The content is in FILE_STORE_DIRECTORY under the row's ID. The row is written first, so every file on disk has one.
CREATE TABLE stored_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  -- The download command for which a device sent the file.
  command_id uuid UNIQUE REFERENCES commands ON DELETE SET NULL,
  size_bytes bigint NOT NULL,
  sha256 text NOT NULL,
  is_complete boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  -- Null keeps the file indefinitely.
  expires_at timestamptz
);
CREATE INDEX stored_files_expiry_index ON stored_files (expires_at) WHERE expires_at IS NOT NULL;

CREATE INDEX commands_open_file_index ON commands ((payload ->> 'fileId'))
  WHERE finished_at IS NULL AND payload ->> 'fileId' IS NOT NULL;
CREATE INDEX commands_listing_index ON commands (device_id, sequence) WHERE type = 'listDir';
