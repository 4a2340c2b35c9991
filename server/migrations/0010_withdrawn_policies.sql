-- An alternate policy that ended because its geofence was edited, deleted or taken out of the policy.
ALTER TYPE crossing_outcome ADD VALUE 'policyWithdrawn';
