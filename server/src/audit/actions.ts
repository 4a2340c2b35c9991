import { z } from "zod";

/** Each comment says what the entry's `detail` holds. */
export const auditActionSchema = z
  .enum([
    "organization.created", // the name
    "organization.renamed", // the new name
    "organization.remoteControlAllowed", // empty
    "organization.remoteControlBlocked", // empty

    "admin.invited", // the invited address
    "admin.inviteRevoked", // the invited address
    "admin.joined", // empty
    "admin.removed", // the removed address

    "token.created", // the policy's name
    "token.revoked", // empty

    "device.enrolled", // the model
    "device.renamed", // the previous name
    "device.groupChanged", // the group's name, or empty for no group
    "device.policyChanged", // the policy's name
    "device.superseded", // empty
    "device.returned", // empty
    "device.retired", // empty
    "device.released", // empty
    "device.purged", // empty

    "compliance.met", // empty
    "compliance.violated", // the violations, separated by commas

    // For every command action: the command's subject, or empty. The entry also has `commandType`.
    "command.requested",
    "command.started",
    "command.succeeded",
    "command.failed",
    "command.stopRequested",
    "command.cancelled",
    "command.cancelRefused",
    "command.expired",

    "policy.created", // the name
    "policy.updated", // the name and the new version
    "policy.deleted", // the name

    // For both: the delay of the report, as in "3 hours earlier", or empty.
    "kiosk.exited",
    "kiosk.resumed",

    "geofence.created", // the name
    "geofence.updated", // the name
    "geofence.deleted", // the name
    "geofence.alertDismissed", // empty

    // For each of these outcomes of a crossing: the movement, as in "left Depot" or "entered Depot 3 hours earlier".
    "geofence.alerted",
    "geofence.locked",
    "geofence.lockFailed",
    "geofence.policyApplied",
    "geofence.policyFailed",
    "geofence.policyLifted",

    "geofence.policyWithdrawn", // the name

    "app.added", // the label
    "app.updated", // the label
    "app.published", // the label and the new version code
    "app.removed", // the label

    "session.requested", // empty
    "session.allowed", // empty
    "session.denied", // empty
    "session.timedOut", // the SessionEndReason
    "session.cancelled", // the SessionEndReason of a request that ended otherwise
    "session.ended", // the SessionEndReason and the duration in seconds, separated by a comma

    "group.created", // the name
    "group.renamed", // the previous and the new name
    "group.deleted", // the name
  ])
  .meta({ id: "AuditAction" });

export type AuditAction = z.output<typeof auditActionSchema>;
