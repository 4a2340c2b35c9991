// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/agent/checkin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores the device's state, evaluates compliance and returns its open commands */
        post: operations["checkIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/commands/{id}/state": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reports a command's start, progress or outcome */
        post: operations["reportCommandState"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sends a "sync" event whenever the agent should check in */
        get: operations["streamAgentEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Sends "change" (ChangeEvent) and "command" (CommandEvent) events to a console */
        get: operations["streamConsoleEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores a device's location points and geofence crossings */
        post: operations["reportLocations"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the managed devices that report their location, each with its latest point */
        get: operations["listDeviceLocations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/locations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a device's points of the last 7 days, newest first; none for a retired device */
        get: operations["listLocationHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Asks the device user for a remote session */
        post: operations["requestSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the caller's session with its latest frame; a session that is not polled ends */
        get: operations["viewSession"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Forwards a tap, a swipe or a navigation key to the device */
        post: operations["sendControlInput"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends the caller's session or withdraws its request */
        post: operations["endSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/sessions/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Starts the consent countdown, then sends "control" (ControlEvent) events and a final "end" */
        get: operations["streamSessionEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/sessions/{id}/consent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reports that the device user has allowed the session */
        post: operations["allowSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}/frame": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replaces the latest frame of the calling device's active session */
        post: operations["storeFrame"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/sessions/{id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reports that the session was denied or has ended on the device */
        post: operations["reportSessionEnd"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answers when the database does */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sends a one-time sign-in code by e-mail */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges a sign-in code for a bearer token */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revokes the bearer token of this request */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the signed-in user and their organization */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates an organization that the user owns */
        post: operations["createOrganization"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organization": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Renames the organization or sets its remote-control switch */
        patch: operations["updateOrganization"];
        trace?: never;
    };
    "/admins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the organization's administrators by address */
        get: operations["listAdmins"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/admins/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Removes an administrator, revoking their tokens and cancelling their commands that have not started */
        delete: operations["removeAdmin"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the invites that have not been accepted */
        get: operations["listInvites"];
        put?: never;
        /** Invites an address by e-mail for 7 days, or sends its invite again */
        post: operations["sendInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revokes an invite */
        delete: operations["revokeInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the invites that the signed-in user can accept */
        get: operations["listReceivedInvites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/invites/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Joins the organization that sent an invite */
        post: operations["acceptInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enroll": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Enrolls a device; a retry with the same deviceSecret returns the same device */
        post: operations["enrollDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enrollment-tokens": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the open tokens, newest first */
        get: operations["listEnrollmentTokens"];
        put?: never;
        /** Creates a single-use token that is valid for 24 hours */
        post: operations["createEnrollmentToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enrollment-tokens/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a token and the device that used it */
        get: operations["getEnrollmentToken"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/enrollment-tokens/{id}/revoke": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revokes an unused token */
        post: operations["revokeEnrollmentToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the devices that match a filter, by name */
        get: operations["listDevices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Counts the devices that match a filter */
        get: operations["countDevices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a device with its policy and the commands that it cannot take */
        get: operations["getDevice"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Changes a device's name, group or policy */
        patch: operations["updateDevice"];
        trace?: never;
    };
    "/devices/{id}/retire": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends the management of a device */
        post: operations["retireDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bulk-actions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Applies one action to a selection of devices and reports those that were skipped */
        post: operations["runBulkAction"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/commands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a device's commands, newest first, without directory listings */
        get: operations["listCommands"];
        put?: never;
        /** Queues a command for a device */
        post: operations["sendCommand"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/commands/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a command */
        get: operations["getCommand"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/commands/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancels a command that has not started, or asks the agent to stop a transfer */
        post: operations["cancelCommand"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/directory": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the latest listing of a directory without contacting the device */
        get: operations["getDirectory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/file-commands": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the caller's open file changes and transfers on a device, oldest first */
        get: operations["listOpenFileCommands"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stores a file for a later request to name by its ID */
        post: operations["storeFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/commands/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the file that a download command fetched from the device */
        get: operations["getDownloadedFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/commands/{id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the file that a running command of the calling device names in payload.fileId */
        get: operations["getCommandFile"];
        put?: never;
        /** Stores the file that a running download command of the calling device asks for */
        post: operations["storeCommandFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/apps": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replaces the calling device's app inventory */
        put: operations["reportAppInventory"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{id}/apk": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reads the package name, version and label from a stored APK */
        get: operations["inspectApk"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/catalog-apps": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the app catalog by label */
        get: operations["listCatalogApps"];
        put?: never;
        /** Adds an installer file or a store reference to the catalog */
        post: operations["addCatalogApp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/catalog-apps/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Removes an app from the catalog; devices keep it */
        delete: operations["removeCatalogApp"];
        options?: never;
        head?: never;
        /** Edits a catalog app or publishes a newer version of it */
        patch: operations["updateCatalogApp"];
        trace?: never;
    };
    "/known-apps": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists by label the catalog's apps and the launchable apps that devices have reported */
        get: operations["listKnownApps"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/apps": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a device's latest inventory without contacting the device */
        get: operations["getDeviceApps"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the policies by name, with the progress of each rollout */
        get: operations["listPolicies"];
        put?: never;
        /** Creates a policy */
        post: operations["createPolicy"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a policy with its rollout and what its devices cannot enforce */
        get: operations["getPolicy"];
        /** Saves the next version of a policy and sends it to the assigned devices */
        put: operations["updatePolicy"];
        post?: never;
        /** Deletes a policy that is not in use */
        delete: operations["deletePolicy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Creates a policy with another's settings and kiosk PIN */
        post: operations["duplicatePolicy"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/versions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a policy's versions, newest first */
        get: operations["listPolicyVersions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the assigned devices in one rollout state, with the reason of a failure */
        get: operations["listRolloutDevices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geofences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the geofences by name */
        get: operations["listGeofences"];
        put?: never;
        /** Creates a geofence */
        post: operations["createGeofence"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geofences/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Changes a geofence and sends a new version of each policy that uses it */
        put: operations["updateGeofence"];
        post?: never;
        /** Deletes a geofence and sends a new version of each policy that used it */
        delete: operations["deleteGeofence"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/geofence-status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a device's open geofence alerts and the alternate policy that it enforces */
        get: operations["getGeofenceStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/geofence-alerts/{alertId}/dismiss": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Dismisses a device's geofence alert and all earlier ones */
        post: operations["dismissGeofenceAlerts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/kiosk-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Audits the exits from kiosk mode and the re-entries that a device user made */
        post: operations["reportKioskEvents"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices/{id}/kiosk": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Tells whether the device user has left kiosk mode with the exit PIN */
        get: operations["getKioskStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the groups by name */
        get: operations["listGroups"];
        put?: never;
        /** Creates a group */
        post: operations["createGroup"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/groups/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Deletes a group; its devices and open enrollment tokens are left without one */
        delete: operations["deleteGroup"];
        options?: never;
        head?: never;
        /** Renames a group */
        patch: operations["renameGroup"];
        trace?: never;
    };
    "/audit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the organization's audit entries, newest first */
        get: operations["listAudit"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agent/audit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the actions taken on the calling device, newest first */
        get: operations["listDeviceAudit"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Account: {
            email: string;
            membership: {
                /** Format: uuid */
                adminId: string;
                role: components["schemas"]["AdminRole"];
                organization: components["schemas"]["Organization"];
            } | null;
        };
        Admin: {
            /** Format: uuid */
            id: string;
            email: string;
            role: components["schemas"]["AdminRole"];
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        AdminRole: "owner" | "admin";
        AgentCommand: {
            /** @enum {string} */
            type: "lock";
            /** Format: uuid */
            id: string;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "ring";
            /** Format: uuid */
            id: string;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "reboot";
            /** Format: uuid */
            id: string;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "wipe";
            /** Format: uuid */
            id: string;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "listDir";
            /** Format: uuid */
            id: string;
            payload: {
                path: string;
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "mkdir";
            /** Format: uuid */
            id: string;
            payload: {
                directoryPath: string;
                name: string;
                onConflict?: components["schemas"]["ConflictResolution"];
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "rename";
            /** Format: uuid */
            id: string;
            payload: {
                path: string;
                newName: string;
                onConflict?: components["schemas"]["ConflictResolution"];
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "delete";
            /** Format: uuid */
            id: string;
            payload: {
                path: string;
                kind: components["schemas"]["FileKind"];
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "upload";
            /** Format: uuid */
            id: string;
            payload: {
                directoryPath: string;
                name: string;
                onConflict?: components["schemas"]["ConflictResolution"];
                /** Format: uuid */
                fileId: string;
                sizeBytes: number;
                sha256: string;
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "download";
            /** Format: uuid */
            id: string;
            payload: {
                path: string;
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "installApp";
            /** Format: uuid */
            id: string;
            payload: {
                packageName: string;
                /** Format: uuid */
                catalogAppId: string;
                versionCode: number;
                managedConfig: components["schemas"]["ConfigEntry"][];
                /** Format: uuid */
                fileId: string | null;
                digest: {
                    sizeBytes: number;
                    sha256: string;
                } | null;
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "uninstallApp";
            /** Format: uuid */
            id: string;
            payload: {
                packageName: string;
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "setAppConfig";
            /** Format: uuid */
            id: string;
            payload: {
                packageName: string;
                managedConfig: components["schemas"]["ConfigEntry"][];
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "locate";
            /** Format: uuid */
            id: string;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "applyPolicy";
            /** Format: uuid */
            id: string;
            payload: {
                policy: components["schemas"]["AgentPolicy"];
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        } | {
            /** @enum {string} */
            type: "startSession";
            /** Format: uuid */
            id: string;
            payload: {
                adminEmail: string;
            };
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        };
        AgentGeofence: {
            /** Format: uuid */
            id: string;
            name: string;
            lat: number;
            lng: number;
            radiusM: number;
            trigger: components["schemas"]["CrossingDirection"];
            action: components["schemas"]["GeofenceAction"];
            /**
             * Format: uuid
             * @description Set if and only if action is altPolicy
             */
            altPolicyId: string | null;
            altPolicy: {
                /** Format: uuid */
                id: string;
                version: number;
                name: string;
                passcodeMinLength: number;
                cameraAllowed: boolean;
                usbTransferAllowed: boolean;
                lockTimeoutSec: number;
                /** @description 0 sets no limit */
                maxPatchAgeDays: number;
                kioskMode: components["schemas"]["KioskMode"];
                kioskPackages: string[];
                /** @description 0 (off) or 5 to 240 */
                locationIntervalMin: number;
                remoteControl: boolean;
                geofenceIds: string[];
                kioskExitPinHash: string | null;
            } | null;
        };
        AgentPolicy: {
            /** Format: uuid */
            id: string;
            version: number;
            name: string;
            passcodeMinLength: number;
            cameraAllowed: boolean;
            usbTransferAllowed: boolean;
            lockTimeoutSec: number;
            /** @description 0 sets no limit */
            maxPatchAgeDays: number;
            kioskMode: components["schemas"]["KioskMode"];
            kioskPackages: string[];
            /** @description 0 (off) or 5 to 240 */
            locationIntervalMin: number;
            remoteControl: boolean;
            geofenceIds: string[];
            kioskExitPinHash: string | null;
            geofences?: components["schemas"]["AgentGeofence"][];
        };
        ApkDetails: {
            packageName: string;
            versionCode: number;
            versionName: string | null;
            /** @description Null if the label could not be read */
            label: string | null;
        };
        AppInventory: {
            apps: components["schemas"]["InstalledApp"][];
        };
        /** @enum {string} */
        AuditAction: "organization.created" | "organization.renamed" | "organization.remoteControlAllowed" | "organization.remoteControlBlocked" | "admin.invited" | "admin.inviteRevoked" | "admin.joined" | "admin.removed" | "token.created" | "token.revoked" | "device.enrolled" | "device.renamed" | "device.groupChanged" | "device.policyChanged" | "device.superseded" | "device.returned" | "device.retired" | "device.released" | "device.purged" | "compliance.met" | "compliance.violated" | "command.requested" | "command.started" | "command.succeeded" | "command.failed" | "command.stopRequested" | "command.cancelled" | "command.cancelRefused" | "command.expired" | "policy.created" | "policy.updated" | "policy.deleted" | "kiosk.exited" | "kiosk.resumed" | "geofence.created" | "geofence.updated" | "geofence.deleted" | "geofence.alertDismissed" | "geofence.alerted" | "geofence.locked" | "geofence.lockFailed" | "geofence.policyApplied" | "geofence.policyFailed" | "geofence.policyLifted" | "geofence.policyWithdrawn" | "app.added" | "app.updated" | "app.published" | "app.removed" | "session.requested" | "session.allowed" | "session.denied" | "session.timedOut" | "session.cancelled" | "session.ended" | "group.created" | "group.renamed" | "group.deleted";
        /** @enum {string} */
        AuditCategory: "commands" | "devices" | "policies" | "files" | "apps" | "remote" | "location" | "organization";
        AuditEntry: {
            id: number;
            /** Format: uuid */
            deviceId: string | null;
            deviceName: string | null;
            /** @enum {string} */
            actorType: "admin" | "device" | "system";
            /** Format: uuid */
            actorId: string | null;
            /** @description The administrator's e-mail address at the time */
            actorName: string | null;
            action: components["schemas"]["AuditAction"];
            commandType: components["schemas"]["CommandType"] | null;
            detail: string;
            /** Format: date-time */
            at: string;
        };
        BulkAction: {
            /** @enum {string} */
            type: "assignPolicy";
            /** Format: uuid */
            policyId: string;
        } | {
            /** @enum {string} */
            type: "moveToGroup";
            /** Format: uuid */
            groupId: string | null;
        } | {
            /** @enum {string} */
            type: "lock" | "ring" | "reboot";
        };
        BulkOutcome: {
            appliedCount: number;
            skipped: {
                reason: components["schemas"]["BulkSkipReason"];
                count: number;
                /** @description The first few */
                deviceNames: string[];
            }[];
        };
        BulkRequest: {
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            selection: components["schemas"]["DeviceSelection"];
            action: components["schemas"]["BulkAction"];
        };
        /** @enum {string} */
        BulkSkipReason: "device_retired" | "device_wiped" | "device_superseded" | "device_pending" | "wipe_in_progress" | "needs_device_admin" | "needs_device_owner" | "needs_all_files" | "needs_location" | "needs_accessibility" | "location_reporting_off" | "remote_control_off_for_organization" | "remote_control_off_in_policy" | "unchanged" | "not_found";
        /** @enum {string} */
        Capability: "notifications" | "location" | "allFiles" | "accessibility" | "deviceAdmin" | "deviceOwner";
        CatalogApp: {
            /** Format: uuid */
            id: string;
            packageName: string;
            label: string;
            versionCode: number;
            versionName: string | null;
            /** @description The installer's size, or null for a store reference */
            sizeBytes: number | null;
            managedConfig: components["schemas"]["ConfigEntry"][];
            /** Format: date-time */
            updatedAt: string;
        };
        CatalogAppInput: {
            packageName: string;
            label: string;
            versionCode: number;
            /**
             * Format: uuid
             * @description A stored APK, or null for the package's store listing
             */
            fileId: string | null;
            /** @default [] */
            managedConfig?: components["schemas"]["ConfigEntry"][];
        };
        CatalogAppUpdate: {
            label?: string;
            versionCode?: number;
            /**
             * Format: uuid
             * @description Publishes a stored APK as a newer version
             */
            fileId?: string;
            managedConfig?: components["schemas"]["ConfigEntry"][];
        };
        Change: {
            topic: components["schemas"]["Topic"];
            /**
             * Format: uuid
             * @description Absent when anything in the topic may have changed
             */
            deviceId?: string;
        };
        /** @description Data of the console stream's coalesced "change" event */
        ChangeEvent: {
            changes: components["schemas"]["Change"][];
        };
        CheckInRequest: {
            batteryPct: number;
            /** @default false */
            isCharging?: boolean;
            osVersion: string;
            /** Format: date */
            patchDate: string | null;
            capabilities: components["schemas"]["Capability"][];
            passcodeStatus: components["schemas"]["PasscodeStatus"];
            /** Format: uuid */
            appliedPolicyId: string | null;
            appliedPolicyVersion: number | null;
            kioskActive: boolean;
            /**
             * Format: uuid
             * @description Set while its alternate policy is enforced
             * @default null
             */
            activeGeofenceId?: string | null;
            pushToken?: string;
        };
        CheckInResponse: {
            commands: components["schemas"]["AgentCommand"][];
            deviceName: string;
            organizationName: string;
            assignedPolicy: {
                /** Format: uuid */
                id: string;
                name: string;
                version: number;
            };
            violations: components["schemas"]["Violation"][];
        };
        Command: {
            /** @enum {string} */
            type: "lock";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: {
                /** @description False means that anyone can unlock the device */
                hasPasscode?: boolean;
            } | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "ring";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: Record<string, never> | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "reboot";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: Record<string, never> | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "wipe";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: Record<string, never> | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "listDir";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                path: string;
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: {
                entries: components["schemas"]["FileEntry"][];
                /** @description Exceeds the number of entries when the listing was cut */
                totalCount: number;
                freeBytes: number;
                totalBytes: number;
            } | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "mkdir";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                directoryPath: string;
                name: string;
                onConflict?: components["schemas"]["ConflictResolution"];
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: {
                entry: components["schemas"]["FileEntry"];
            } | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "rename";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                path: string;
                newName: string;
                onConflict?: components["schemas"]["ConflictResolution"];
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: {
                entry: components["schemas"]["FileEntry"];
            } | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "delete";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                path: string;
                kind: components["schemas"]["FileKind"];
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: Record<string, never> | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "upload";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                directoryPath: string;
                name: string;
                onConflict?: components["schemas"]["ConflictResolution"];
                /** Format: uuid */
                fileId: string;
                sizeBytes: number;
                sha256: string;
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: {
                entry: components["schemas"]["FileEntry"];
            } | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "download";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                path: string;
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: {
                sizeBytes: number;
                sha256: string;
                /** Format: date-time */
                expiresAt: string;
            } | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "installApp";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                packageName: string;
                /** Format: uuid */
                catalogAppId: string;
                versionCode: number;
                managedConfig: components["schemas"]["ConfigEntry"][];
                /** Format: uuid */
                fileId: string | null;
                digest: {
                    sizeBytes: number;
                    sha256: string;
                } | null;
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: {
                /**
                 * @description Why the default managed config could not be applied
                 * @enum {string}
                 */
                configErrorCode?: "unsupported_command" | "interrupted" | "timeout" | "network_error" | "platform_error" | "needs_device_admin" | "needs_device_owner" | "needs_all_files" | "needs_location" | "needs_accessibility" | "call_in_progress" | "location_reporting_off" | "location_unavailable" | "path_not_accessible" | "path_not_found" | "storage_root_protected" | "name_conflict" | "name_invalid" | "name_too_long" | "storage_full" | "file_too_large" | "checksum_mismatch" | "file_store_full" | "app_downgrade" | "app_signature_mismatch" | "app_incompatible" | "app_invalid" | "app_blocked" | "app_not_installed" | "app_not_managed" | "app_config_invalid" | "installer_timeout" | "store_unavailable" | "user_declined" | "user_timeout";
            } | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "uninstallApp";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                packageName: string;
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: Record<string, never> | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "setAppConfig";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                packageName: string;
                managedConfig: components["schemas"]["ConfigEntry"][];
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: Record<string, never> | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "locate";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: Record<string, never>;
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: Record<string, never> | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "applyPolicy";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                /** Format: uuid */
                policyId: string;
                version: number;
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: Record<string, never> | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        } | {
            /** @enum {string} */
            type: "startSession";
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string | null;
            adminEmail: string | null;
            subject: string | null;
            payload: {
                adminEmail: string;
            };
            state: components["schemas"]["CommandState"];
            progress: components["schemas"]["CommandProgress"] | null;
            result: Record<string, never> | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
            cancelRequested: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deliveredAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            finishedAt: string | null;
            /** Format: date-time */
            expiresAt: string;
        };
        /** @description The stored state, which may differ from the reported one */
        CommandAcknowledgement: {
            state: components["schemas"]["CommandState"];
            cancelRequested: boolean;
        };
        /** @enum {string} */
        CommandBlocker: "device_retired" | "device_wiped" | "device_superseded" | "device_pending" | "wipe_in_progress" | "needs_device_admin" | "needs_device_owner" | "needs_all_files" | "needs_location" | "needs_accessibility" | "location_reporting_off" | "remote_control_off_for_organization" | "remote_control_off_in_policy";
        /** @enum {string} */
        CommandErrorCode: "unsupported_command" | "interrupted" | "timeout" | "network_error" | "platform_error" | "needs_device_admin" | "needs_device_owner" | "needs_all_files" | "needs_location" | "needs_accessibility" | "call_in_progress" | "location_reporting_off" | "location_unavailable" | "path_not_accessible" | "path_not_found" | "storage_root_protected" | "name_conflict" | "name_invalid" | "name_too_long" | "storage_full" | "file_too_large" | "checksum_mismatch" | "file_store_full" | "app_downgrade" | "app_signature_mismatch" | "app_incompatible" | "app_invalid" | "app_blocked" | "app_not_installed" | "app_not_managed" | "app_config_invalid" | "installer_timeout" | "store_unavailable" | "user_declined" | "user_timeout";
        /** @description Data of the console stream's "command" event, sent at once to the administrator who is waiting */
        CommandEvent: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            type: components["schemas"]["CommandType"];
            state: components["schemas"]["CommandState"];
        };
        CommandProgress: {
            /** @enum {string} */
            phase: "transferring" | "installing" | "waitingForUser";
            transferredBytes?: number;
            totalBytes?: number;
        };
        CommandReport: {
            /** @enum {string} */
            state: "running" | "succeeded" | "failed" | "cancelled";
            progress?: components["schemas"]["CommandProgress"];
            /** @description As in the Command schema of the command's type */
            result?: {
                [key: string]: unknown;
            };
            error?: string;
            errorCode?: components["schemas"]["CommandErrorCode"];
        };
        CommandRequest: {
            /** @enum {string} */
            type: "lock";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: Record<string, never>;
        } | {
            /** @enum {string} */
            type: "ring";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: Record<string, never>;
        } | {
            /** @enum {string} */
            type: "reboot";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: Record<string, never>;
        } | {
            /** @enum {string} */
            type: "wipe";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: Record<string, never>;
        } | {
            /** @enum {string} */
            type: "listDir";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: {
                path: string;
            };
        } | {
            /** @enum {string} */
            type: "mkdir";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: {
                directoryPath: string;
                name: string;
                onConflict?: components["schemas"]["ConflictResolution"];
            };
        } | {
            /** @enum {string} */
            type: "rename";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: {
                path: string;
                newName: string;
                onConflict?: components["schemas"]["ConflictResolution"];
            };
        } | {
            /** @enum {string} */
            type: "delete";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: {
                path: string;
                kind: components["schemas"]["FileKind"];
            };
        } | {
            /** @enum {string} */
            type: "upload";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: {
                directoryPath: string;
                name: string;
                onConflict?: components["schemas"]["ConflictResolution"];
                /** Format: uuid */
                fileId: string;
            };
        } | {
            /** @enum {string} */
            type: "download";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: {
                path: string;
            };
        } | {
            /** @enum {string} */
            type: "installApp";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: {
                /** Format: uuid */
                catalogAppId: string;
            };
        } | {
            /** @enum {string} */
            type: "uninstallApp";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: {
                packageName: string;
            };
        } | {
            /** @enum {string} */
            type: "setAppConfig";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: {
                packageName: string;
                managedConfig: components["schemas"]["ConfigEntry"][];
            };
        } | {
            /** @enum {string} */
            type: "locate";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: Record<string, never>;
        } | {
            /** @enum {string} */
            type: "applyPolicy";
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
            payload: Record<string, never>;
        };
        /** @enum {string} */
        CommandState: "queued" | "delivered" | "running" | "succeeded" | "failed" | "expired" | "cancelled";
        /** @enum {string} */
        CommandType: "lock" | "ring" | "reboot" | "wipe" | "applyPolicy" | "listDir" | "mkdir" | "upload" | "download" | "delete" | "rename" | "installApp" | "uninstallApp" | "setAppConfig" | "locate" | "startSession";
        ConfigEntry: {
            key: string;
            value: string;
        };
        /**
         * @description What the agent does when the name is already in use
         * @default fail
         * @enum {string}
         */
        ConflictResolution: "fail" | "replace" | "keepBoth";
        /** @description Data of a session stream's "control" event */
        ControlEvent: {
            sequence: number;
            /** @description Milliseconds since the epoch, by the server's clock */
            sentAt: number;
            input: components["schemas"]["ControlInput"];
        };
        ControlInput: {
            /** @enum {string} */
            type: "tap";
            point: components["schemas"]["ScreenPoint"];
            durationMs: number;
            /** @description The display's rotation in quarter turns */
            rotation: number;
        } | {
            /** @enum {string} */
            type: "swipe";
            from: components["schemas"]["ScreenPoint"];
            to: components["schemas"]["ScreenPoint"];
            durationMs: number;
            /** @description The display's rotation in quarter turns */
            rotation: number;
        } | {
            /** @enum {string} */
            type: "key";
            /** @enum {string} */
            key: "back" | "home" | "recents";
        };
        /** @enum {string} */
        CrossingDirection: "enter" | "exit";
        /**
         * @description policyWithdrawn ends the alternate policy of an earlier crossing after its geofence changed
         * @enum {string}
         */
        CrossingOutcome: "alerted" | "locked" | "lockFailed" | "policyApplied" | "policyFailed" | "policyLifted" | "policyWithdrawn";
        Device: {
            /** Format: uuid */
            id: string;
            name: string;
            model: string;
            formFactor: components["schemas"]["FormFactor"];
            osVersion: string;
            patchDate: string | null;
            status: components["schemas"]["DeviceStatus"];
            /** Format: uuid */
            groupId: string | null;
            /** Format: uuid */
            policyId: string;
            /** Format: uuid */
            appliedPolicyId: string | null;
            appliedPolicyVersion: number | null;
            /** @description Null unless the status is active or offline */
            compliant: boolean | null;
            violations: components["schemas"]["Violation"][];
            batteryPct: number | null;
            isCharging: boolean;
            capabilities: components["schemas"]["Capability"][];
            passcodeStatus: components["schemas"]["PasscodeStatus"] | null;
            kioskActive: boolean;
            /** Format: date-time */
            lastSeenAt: string | null;
            /** Format: date-time */
            enrolledAt: string;
            /**
             * Format: date-time
             * @description Set while a newer record has the same hardware ID
             */
            supersededAt: string | null;
            /** Format: date-time */
            retiredAt: string | null;
            /** Format: date-time */
            retirementDeliveredAt: string | null;
        };
        DeviceApp: {
            packageName: string;
            label: string;
            versionCode: number;
            versionName: string | null;
            managedConfig: components["schemas"]["ConfigEntry"][];
            managed: boolean;
            /** @description Set when the catalog has a newer version */
            update: {
                /** Format: uuid */
                catalogAppId: string;
                versionCode: number;
                versionName: string | null;
            } | null;
        };
        DeviceApps: {
            apps: components["schemas"]["DeviceApp"][];
            /** Format: date-time */
            reportedAt: string | null;
            /** @description The latest open or recent command for each package */
            commands: components["schemas"]["Command"][];
        };
        DeviceCounts: {
            total: number;
            active: number;
            offline: number;
            nonCompliant: number;
        };
        DeviceDetail: {
            /** Format: uuid */
            id: string;
            name: string;
            model: string;
            formFactor: components["schemas"]["FormFactor"];
            osVersion: string;
            patchDate: string | null;
            status: components["schemas"]["DeviceStatus"];
            /** Format: uuid */
            groupId: string | null;
            /** Format: uuid */
            policyId: string;
            /** Format: uuid */
            appliedPolicyId: string | null;
            appliedPolicyVersion: number | null;
            /** @description Null unless the status is active or offline */
            compliant: boolean | null;
            violations: components["schemas"]["Violation"][];
            batteryPct: number | null;
            isCharging: boolean;
            capabilities: components["schemas"]["Capability"][];
            passcodeStatus: components["schemas"]["PasscodeStatus"] | null;
            kioskActive: boolean;
            /** Format: date-time */
            lastSeenAt: string | null;
            /** Format: date-time */
            enrolledAt: string;
            /**
             * Format: date-time
             * @description Set while a newer record has the same hardware ID
             */
            supersededAt: string | null;
            /** Format: date-time */
            retiredAt: string | null;
            /** Format: date-time */
            retirementDeliveredAt: string | null;
            groupName: string | null;
            policy: components["schemas"]["Policy"];
            /** @description The commands that the server would refuse now */
            blockedCommands: {
                type: components["schemas"]["CommandType"];
                reason: components["schemas"]["CommandBlocker"];
            }[];
            latestWipe: {
                /** Format: uuid */
                id: string;
                state: components["schemas"]["CommandState"];
                /** Format: date-time */
                startedAt: string | null;
                /** Format: date-time */
                expiresAt: string;
            } | null;
        };
        /** @description A device with its latest point */
        DeviceLocation: {
            /** Format: uuid */
            id: string;
            name: string;
            formFactor: components["schemas"]["FormFactor"];
            status: components["schemas"]["DeviceStatus"];
            /** @description Null unless the status is active or offline */
            compliant: boolean | null;
            lat: number;
            lng: number;
            /** @description The radius of 68% confidence */
            accuracyM: number;
            /** Format: date-time */
            recordedAt: string;
        };
        DeviceSelection: {
            /** @enum {string} */
            type: "devices";
            deviceIds: string[];
        } | {
            /** @enum {string} */
            type: "filter";
            filter: {
                /** @description Every word must occur in the name or the model */
                search?: string;
                status?: components["schemas"]["DeviceStatus"];
                groupId?: string | "none";
                /** @enum {string} */
                compliance?: "compliant" | "nonCompliant";
                /** Format: uuid */
                policyId?: string;
            };
            excludedDeviceIds: string[];
        };
        /** @enum {string} */
        DeviceStatus: "pending" | "active" | "offline" | "retired" | "wiped";
        DeviceUpdate: {
            name?: string;
            /** Format: uuid */
            groupId?: string | null;
            /** Format: uuid */
            policyId?: string;
        };
        Directory: {
            /** @description The latest listing, or null if there is none */
            listing: components["schemas"]["DirectoryListing"] | null;
            /** Format: date-time */
            listedAt: string | null;
            /** @description Set when the latest finished request for a listing failed or expired */
            failure: {
                state: components["schemas"]["CommandState"];
                errorCode: components["schemas"]["CommandErrorCode"] | null;
            } | null;
            /** @description True while the caller's request for a listing is open */
            isRefreshing: boolean;
        };
        DirectoryListing: {
            entries: components["schemas"]["FileEntry"][];
            /** @description Exceeds the number of entries when the listing was cut */
            totalCount: number;
            freeBytes: number;
            totalBytes: number;
        };
        Enrollment: {
            /** Format: uuid */
            deviceId: string;
            deviceName: string;
            organizationName: string;
        };
        EnrollmentRequest: {
            code: string;
            deviceSecret: string;
            hardwareId: string;
            name: string;
            model: string;
            osVersion: string;
            formFactor?: components["schemas"]["FormFactor"];
        };
        EnrollmentToken: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            state: "open" | "used" | "revoked" | "expired";
            /** Format: uuid */
            policyId: string;
            policyName: string;
            policyVersion: number;
            /** Format: uuid */
            groupId: string | null;
            groupName: string | null;
            creatorEmail: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: date-time */
            usedAt: string | null;
            /** Format: uuid */
            deviceId: string | null;
            deviceName: string | null;
        };
        EnrollmentTokenRequest: {
            /** Format: uuid */
            policyId: string;
            /** Format: uuid */
            groupId?: string | null;
            /**
             * Format: uri
             * @description The address at which devices reach the server, for provisioningQrPayload
             */
            serverUrl?: string;
        };
        FieldError: {
            field: string;
            message: string;
        };
        FileEntry: {
            name: string;
            kind: components["schemas"]["FileKind"];
            sizeBytes: number;
            /** @description Milliseconds since the Unix epoch, by the device's clock */
            modifiedAt: number;
        };
        /** @enum {string} */
        FileKind: "file" | "directory";
        /** @enum {string} */
        FormFactor: "phone" | "tablet";
        Frame: {
            /** @description Null while Android withholds the screen's content */
            jpegBase64: string | null;
            width: number;
            height: number;
            /** @description The display's rotation in quarter turns */
            rotation: number;
        };
        /** @description Lets the agent measure a control event's age without trusting its clock */
        FrameReceipt: {
            /** @description Milliseconds since the epoch, by the server's clock */
            receivedAt: number;
        };
        Geofence: {
            /** Format: uuid */
            id: string;
            name: string;
            lat: number;
            lng: number;
            radiusM: number;
            trigger: components["schemas"]["CrossingDirection"];
            action: components["schemas"]["GeofenceAction"];
            /**
             * Format: uuid
             * @description Set if and only if action is altPolicy
             */
            altPolicyId: string | null;
        };
        /** @enum {string} */
        GeofenceAction: "alert" | "lock" | "altPolicy";
        /** @description Data of the console stream's "geofenceAlert" event */
        GeofenceAlertEvent: {
            /** Format: uuid */
            deviceId: string;
            deviceName: string;
            /**
             * Format: uuid
             * @description Generated by the agent; the idempotency key
             */
            id: string;
            geofenceName: string;
            direction: components["schemas"]["CrossingDirection"];
            outcome: components["schemas"]["CrossingOutcome"];
        };
        GeofenceInput: {
            name: string;
            lat: number;
            lng: number;
            radiusM: number;
            trigger: components["schemas"]["CrossingDirection"];
            action: components["schemas"]["GeofenceAction"];
            /**
             * Format: uuid
             * @description Set if and only if action is altPolicy
             */
            altPolicyId: string | null;
        };
        GeofenceStatus: {
            alternatePolicy: {
                /** Format: uuid */
                policyId: string;
                policyName: string;
                passcodeMinLength: number;
                geofenceName: string;
                trigger: components["schemas"]["CrossingDirection"];
            } | null;
            latestAlert: {
                /**
                 * Format: uuid
                 * @description Generated by the agent; the idempotency key
                 */
                id: string;
                geofenceName: string;
                direction: components["schemas"]["CrossingDirection"];
                outcome: components["schemas"]["CrossingOutcome"];
                /** Format: date-time */
                occurredAt: string;
            } | null;
            /** @description Alerts that no administrator has dismissed */
            alertCount: number;
        };
        Group: {
            /** Format: uuid */
            id: string;
            name: string;
        };
        GroupInput: {
            name: string;
        };
        GroupSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            deviceCount: number;
        };
        InstalledApp: {
            packageName: string;
            label: string;
            versionCode: number;
            versionName: string | null;
            isLaunchable: boolean;
            /** @description The catalog's version code when the agent installed the app; null if it did not */
            catalogVersionCode: number | null;
            managedConfig: components["schemas"]["ConfigEntry"][];
        };
        Invite: {
            /** Format: uuid */
            id: string;
            email: string;
            /** Format: date-time */
            sentAt: string;
            /** Format: date-time */
            expiresAt: string;
            isExpired: boolean;
        };
        InviteRequest: {
            email: string;
            /**
             * Format: uri
             * @description The server address that the e-mail tells the recipient to enter
             */
            serverUrl: string;
        };
        IssuedEnrollmentToken: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            state: "open" | "used" | "revoked" | "expired";
            /** Format: uuid */
            policyId: string;
            policyName: string;
            policyVersion: number;
            /** Format: uuid */
            groupId: string | null;
            groupName: string | null;
            creatorEmail: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: date-time */
            usedAt: string | null;
            /** Format: uuid */
            deviceId: string | null;
            deviceName: string | null;
            /** @description Returned only here; the server keeps its hash */
            code: string;
            /** @description The QR code for a factory-reset device; null without serverUrl or the AGENT_APK_URL setting */
            provisioningQrPayload: string | null;
            /** @description The argument of adb shell dpm set-device-owner */
            deviceAdminComponent: string;
        };
        KioskEvent: {
            /**
             * Format: uuid
             * @description Generated by the agent; the idempotency key
             */
            id: string;
            /** @enum {string} */
            type: "exited" | "resumed";
            /** @description How long ago it happened, so that a wrong device clock changes nothing */
            ageMs: number;
        };
        /** @enum {string} */
        KioskMode: "off" | "single" | "multi";
        KioskReport: {
            /** @description Oldest first */
            events: components["schemas"]["KioskEvent"][];
        };
        KioskStatus: {
            /**
             * Format: date-time
             * @description Set from an exit until a re-entry or the next applied policy
             */
            exitedAt: string | null;
        };
        KnownApp: {
            packageName: string;
            label: string;
        };
        LocationPoint: {
            /** Format: uuid */
            id: string;
            lat: number;
            lng: number;
            /** @description The radius of 68% confidence */
            accuracyM: number;
            /** Format: date-time */
            recordedAt: string;
        };
        LocationReport: {
            /** @description The device's clock when it sent the report */
            deviceTimeMs: number;
            points: components["schemas"]["ReportedPoint"][];
            crossings: components["schemas"]["ReportedCrossing"][];
        };
        /** @description How many assigned devices report each capability as missing */
        MissingCapabilityCounts: {
            deviceAdmin: number;
            deviceOwner: number;
            location: number;
            accessibility: number;
        };
        Organization: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: uuid */
            ownerId: string;
            remoteControlAllowed: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        OrganizationInput: {
            name: string;
        };
        OrganizationUpdate: {
            name?: string;
            remoteControlAllowed?: boolean;
        };
        /** @enum {string} */
        PasscodeStatus: "sufficient" | "insufficient" | "unverifiable";
        Policy: {
            /** Format: uuid */
            id: string;
            version: number;
            name: string;
            passcodeMinLength: number;
            cameraAllowed: boolean;
            usbTransferAllowed: boolean;
            lockTimeoutSec: number;
            /** @description 0 sets no limit */
            maxPatchAgeDays: number;
            kioskMode: components["schemas"]["KioskMode"];
            kioskPackages: string[];
            /** @description 0 (off) or 5 to 240 */
            locationIntervalMin: number;
            remoteControl: boolean;
            geofenceIds: string[];
            hasKioskExitPin: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        /** @enum {string} */
        PolicyDeletionBlocker: "assigned_devices" | "open_tokens" | "alternate_of_geofence" | "last_policy";
        PolicyDetail: {
            /** Format: uuid */
            id: string;
            version: number;
            name: string;
            passcodeMinLength: number;
            cameraAllowed: boolean;
            usbTransferAllowed: boolean;
            lockTimeoutSec: number;
            /** @description 0 sets no limit */
            maxPatchAgeDays: number;
            kioskMode: components["schemas"]["KioskMode"];
            kioskPackages: string[];
            /** @description 0 (off) or 5 to 240 */
            locationIntervalMin: number;
            remoteControl: boolean;
            geofenceIds: string[];
            hasKioskExitPin: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            rollout: components["schemas"]["Rollout"];
            missingCapabilityCounts: components["schemas"]["MissingCapabilityCounts"];
            deletionBlocker: components["schemas"]["PolicyDeletionBlocker"] | null;
        };
        PolicyInput: {
            name: string;
            passcodeMinLength: number;
            cameraAllowed: boolean;
            usbTransferAllowed: boolean;
            lockTimeoutSec: number;
            /** @description 0 sets no limit */
            maxPatchAgeDays: number;
            kioskMode: components["schemas"]["KioskMode"];
            kioskPackages: string[];
            /** @description 0 (off) or 5 to 240 */
            locationIntervalMin: number;
            remoteControl: boolean;
            geofenceIds: string[];
            /** @description Absent or null keeps the current PIN */
            kioskExitPinHash?: string | null;
        };
        PolicySettings: {
            name: string;
            passcodeMinLength: number;
            cameraAllowed: boolean;
            usbTransferAllowed: boolean;
            lockTimeoutSec: number;
            /** @description 0 sets no limit */
            maxPatchAgeDays: number;
            kioskMode: components["schemas"]["KioskMode"];
            kioskPackages: string[];
            /** @description 0 (off) or 5 to 240 */
            locationIntervalMin: number;
            remoteControl: boolean;
            geofenceIds: string[];
        };
        PolicySummary: {
            /** Format: uuid */
            id: string;
            version: number;
            name: string;
            passcodeMinLength: number;
            cameraAllowed: boolean;
            usbTransferAllowed: boolean;
            lockTimeoutSec: number;
            /** @description 0 sets no limit */
            maxPatchAgeDays: number;
            kioskMode: components["schemas"]["KioskMode"];
            kioskPackages: string[];
            /** @description 0 (off) or 5 to 240 */
            locationIntervalMin: number;
            remoteControl: boolean;
            geofenceIds: string[];
            hasKioskExitPin: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            rollout: components["schemas"]["Rollout"];
        };
        PolicyUpdate: {
            name: string;
            passcodeMinLength: number;
            cameraAllowed: boolean;
            usbTransferAllowed: boolean;
            lockTimeoutSec: number;
            /** @description 0 sets no limit */
            maxPatchAgeDays: number;
            kioskMode: components["schemas"]["KioskMode"];
            kioskPackages: string[];
            /** @description 0 (off) or 5 to 240 */
            locationIntervalMin: number;
            remoteControl: boolean;
            geofenceIds: string[];
            /** @description Absent or null keeps the current PIN */
            kioskExitPinHash?: string | null;
            /** @description The version that was edited */
            version: number;
        };
        PolicyVersion: {
            version: number;
            settings: components["schemas"]["PolicySettings"];
            isPinChanged: boolean;
            authorEmail: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @description RFC 9457 problem details */
        Problem: {
            status: number;
            code: components["schemas"]["ProblemCode"];
            title: string;
            detail?: string;
            errors?: components["schemas"]["FieldError"][];
            retryAfterSec?: number;
        };
        /** @enum {string} */
        ProblemCode: "invalid_request" | "malformed_json" | "unauthorized" | "organization_required" | "owner_required" | "not_found" | "conflict" | "name_taken" | "payload_too_large" | "rate_limited" | "internal_error" | "service_unavailable" | "code_incorrect" | "code_expired" | "code_attempts_exceeded" | "mail_unavailable" | "already_administrator" | "owner_not_removable" | "already_member" | "token_invalid" | "token_already_used" | "device_secret_in_use" | "device_retired" | "device_wiped" | "device_superseded" | "device_pending" | "wipe_in_progress" | "needs_device_admin" | "needs_device_owner" | "needs_all_files" | "needs_location" | "needs_accessibility" | "location_reporting_off" | "remote_control_off_for_organization" | "remote_control_off_in_policy" | "command_id_in_use" | "command_started" | "command_finished" | "file_too_large" | "checksum_mismatch" | "file_expired" | "download_in_progress" | "file_store_full" | "apk_invalid" | "package_mismatch" | "package_in_catalog" | "version_not_newer" | "app_not_installed" | "app_not_managed" | "session_in_progress" | "session_not_active" | "input_expired" | "policy_version_conflict" | "policy_in_use";
        ReceivedInvite: {
            /** Format: uuid */
            id: string;
            organizationName: string;
            inviterEmail: string;
            /** Format: date-time */
            expiresAt: string;
        };
        RemoteSession: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            adminId: string;
            /** @enum {string} */
            state: "requested" | "active" | "denied" | "ended" | "timedOut";
            endReason: components["schemas"]["SessionEndReason"] | null;
            /** Format: date-time */
            promptedAt: string | null;
            /** Format: date-time */
            startedAt: string | null;
            /** Format: date-time */
            endedAt: string | null;
            /** @description Milliseconds since the epoch, by the server's clock */
            viewedAt: number;
            /** @description Until the consent deadline or the time limit, by the server's clock */
            remainingMs: number;
            /** @description The latest frame, if its sequence is above afterSequence */
            frame: components["schemas"]["SequencedFrame"] | null;
        };
        RemoteSessionRequest: {
            /**
             * Format: uuid
             * @description Generated by the client; the idempotency key
             */
            id: string;
        };
        ReportedCrossing: {
            /**
             * Format: uuid
             * @description Generated by the agent; the idempotency key
             */
            id: string;
            geofenceName: string;
            direction: components["schemas"]["CrossingDirection"];
            outcome: components["schemas"]["CrossingOutcome"];
            /** @description Milliseconds since 1970 by the device's own clock */
            deviceTimeMs: number;
        };
        ReportedPoint: {
            /**
             * Format: uuid
             * @description Generated by the agent; the idempotency key
             */
            id: string;
            lat: number;
            lng: number;
            /** @description The radius of 68% confidence */
            accuracyM: number;
            /** @description Milliseconds since 1970 by the device's own clock */
            deviceTimeMs: number;
        };
        Rollout: {
            deviceCount: number;
            applied: number;
            waiting: number;
            failed: number;
        };
        RolloutDevice: {
            /** Format: uuid */
            id: string;
            name: string;
            model: string;
            formFactor: components["schemas"]["FormFactor"];
            status: components["schemas"]["DeviceStatus"];
            /** Format: date-time */
            lastSeenAt: string | null;
            error: string | null;
            errorCode: components["schemas"]["CommandErrorCode"] | null;
        };
        /** @enum {string} */
        RolloutState: "applied" | "waiting" | "failed";
        /** @description Fractions of the frame's width and height, from its top left corner */
        ScreenPoint: {
            x: number;
            y: number;
        };
        SequencedFrame: {
            /** @description Null while Android withholds the screen's content */
            jpegBase64: string | null;
            width: number;
            height: number;
            /** @description The display's rotation in quarter turns */
            rotation: number;
            sequence: number;
        };
        /** @enum {string} */
        SessionEndReason: "endedByAdmin" | "denied" | "stoppedByUser" | "noAnswer" | "timeLimit" | "deviceUnreachable" | "consoleUnreachable" | "deviceFailed" | "offForOrganization" | "offInPolicy" | "accessibilityOff" | "adminRemoved" | "deviceUnmanaged";
        SessionEndReport: {
            /** @enum {string} */
            reason: "denied" | "stoppedByUser" | "noAnswer" | "deviceUnreachable" | "deviceFailed" | "accessibilityOff";
        };
        SignInCodeRequest: {
            email: string;
        };
        SignInVerification: {
            email: string;
            code: string;
        };
        StoredFile: {
            /** Format: uuid */
            id: string;
            sizeBytes: number;
            sha256: string;
            /** Format: date-time */
            expiresAt: string;
        };
        /** @enum {string} */
        Topic: "admins" | "audit" | "catalog" | "commands" | "deviceApps" | "devices" | "enrollmentTokens" | "geofences" | "groups" | "locations" | "organization" | "policies";
        /** @enum {string} */
        Violation: "passcode" | "patch" | "policy" | "capability:notifications" | "capability:location" | "capability:allFiles" | "capability:accessibility" | "capability:deviceAdmin" | "capability:deviceOwner";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    checkIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckInRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CheckInResponse"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reportCommandState: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommandReport"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommandAcknowledgement"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    streamAgentEvents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": string;
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    streamConsoleEvents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": string;
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reportLocations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LocationReport"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDeviceLocations: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DeviceLocation"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLocationHistory: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LocationPoint"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    requestSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RemoteSessionRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RemoteSession"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    viewSession: {
        parameters: {
            query?: {
                afterSequence?: number | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RemoteSession"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sendControlInput: {
        parameters: {
            query?: {
                /** @description That of the RemoteSession on which the input was made. Without it the age is not checked. */
                viewedAt?: number | null;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ControlInput"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    endSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RemoteSession"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    streamSessionEvents: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": string;
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    allowSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    storeFrame: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Frame"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FrameReceipt"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reportSessionEnd: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionEndReport"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInVerification"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createOrganization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrganizationInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Organization"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateOrganization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrganizationUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Organization"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAdmins: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Admin"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    removeAdmin: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listInvites: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Invite"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sendInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invite"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revokeInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listReceivedInvites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ReceivedInvite"][];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    acceptInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    enrollDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EnrollmentRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Enrollment"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listEnrollmentTokens: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["EnrollmentToken"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createEnrollmentToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EnrollmentTokenRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedEnrollmentToken"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getEnrollmentToken: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EnrollmentToken"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revokeEnrollmentToken: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDevices: {
        parameters: {
            query?: {
                /** @description Every word must occur in the name or the model */
                search?: string;
                status?: components["schemas"]["DeviceStatus"];
                groupId?: string | "none";
                compliance?: "compliant" | "nonCompliant";
                policyId?: string;
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Device"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    countDevices: {
        parameters: {
            query?: {
                /** @description Every word must occur in the name or the model */
                search?: string;
                status?: components["schemas"]["DeviceStatus"];
                groupId?: string | "none";
                compliance?: "compliant" | "nonCompliant";
                policyId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceCounts"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceDetail"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeviceUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceDetail"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    retireDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceDetail"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    runBulkAction: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkOutcome"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listCommands: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Command"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sendCommand: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommandRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Command"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getCommand: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Command"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancelCommand: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Command"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDirectory: {
        parameters: {
            query?: {
                path?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Directory"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listOpenFileCommands: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Command"][];
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    storeFile: {
        parameters: {
            query: {
                sizeBytes?: number | null;
                sha256: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoredFile"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDownloadedFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getCommandFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    storeCommandFile: {
        parameters: {
            query: {
                sizeBytes?: number | null;
                sha256: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoredFile"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reportAppInventory: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppInventory"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    inspectApk: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApkDetails"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listCatalogApps: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description Every word must occur in the label or the package name */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CatalogApp"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    addCatalogApp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CatalogAppInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogApp"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    removeCatalogApp: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateCatalogApp: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CatalogAppUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CatalogApp"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listKnownApps: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                /** @description Every word must occur in the label or the package name */
                search?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["KnownApp"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDeviceApps: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceApps"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listPolicies: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PolicySummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createPolicy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PolicyInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Policy"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getPolicy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PolicyDetail"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updatePolicy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PolicyUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Policy"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deletePolicy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    duplicatePolicy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Policy"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listPolicyVersions: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PolicyVersion"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listRolloutDevices: {
        parameters: {
            query: {
                cursor?: string;
                limit?: number;
                state: components["schemas"]["RolloutState"];
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["RolloutDevice"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listGeofences: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Geofence"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createGeofence: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GeofenceInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Geofence"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateGeofence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GeofenceInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Geofence"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteGeofence: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getGeofenceStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GeofenceStatus"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    dismissGeofenceAlerts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                alertId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reportKioskEvents: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["KioskReport"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getKioskStatus: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KioskStatus"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listGroups: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["GroupSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createGroup: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GroupInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Group"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    renameGroup: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GroupInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Group"];
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAudit: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                deviceId?: string;
                adminId?: string;
                category?: components["schemas"]["AuditCategory"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AuditEntry"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDeviceAudit: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AuditEntry"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Failure */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
}
