// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const constraints = {
  "AgentGeofence": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "radiusM": {
      "minimum": 50,
      "maximum": 50000
    }
  },
  "AgentPolicy": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "passcodeMinLength": {
      "minimum": 0,
      "maximum": 16
    },
    "lockTimeoutSec": {
      "minimum": 15,
      "maximum": 1800
    },
    "maxPatchAgeDays": {
      "minimum": 0,
      "maximum": 3650
    },
    "kioskPackages": {
      "maxItems": 50,
      "itemPattern": "^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+$"
    },
    "locationIntervalMin": {
      "minimum": 0,
      "maximum": 240
    },
    "geofenceIds": {
      "maxItems": 20
    }
  },
  "ApkDetails": {
    "packageName": {
      "maxLength": 255,
      "pattern": "^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+$"
    },
    "versionCode": {
      "minimum": 1,
      "maximum": 2147483647
    }
  },
  "AppInventory": {
    "apps": {
      "maxItems": 2000
    }
  },
  "CatalogApp": {
    "managedConfig": {
      "maxItems": 50
    }
  },
  "CatalogAppInput": {
    "packageName": {
      "maxLength": 255,
      "pattern": "^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+$"
    },
    "label": {
      "minLength": 1,
      "maxLength": 60
    },
    "versionCode": {
      "minimum": 1,
      "maximum": 2147483647
    },
    "managedConfig": {
      "maxItems": 50
    }
  },
  "CatalogAppUpdate": {
    "label": {
      "minLength": 1,
      "maxLength": 60
    },
    "versionCode": {
      "minimum": 1,
      "maximum": 2147483647
    },
    "managedConfig": {
      "maxItems": 50
    }
  },
  "CheckInRequest": {
    "batteryPct": {
      "minimum": 0,
      "maximum": 100
    },
    "osVersion": {
      "minLength": 1,
      "maxLength": 40
    },
    "capabilities": {
      "maxItems": 20
    },
    "appliedPolicyVersion": {
      "minimum": 0
    },
    "pushToken": {
      "minLength": 1,
      "maxLength": 200
    }
  },
  "CommandProgress": {
    "transferredBytes": {
      "minimum": 0
    },
    "totalBytes": {
      "minimum": 0
    }
  },
  "ConfigEntry": {
    "key": {
      "minLength": 1,
      "maxLength": 100
    },
    "value": {
      "maxLength": 2000
    }
  },
  "DeviceApp": {
    "packageName": {
      "pattern": "^[\\w.]{1,255}$"
    },
    "versionCode": {
      "minimum": 0
    },
    "managedConfig": {
      "maxItems": 50
    }
  },
  "DeviceLocation": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "accuracyM": {
      "minimum": 0
    }
  },
  "DeviceUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "DirectoryListing": {
    "entries": {
      "maxItems": 20000
    },
    "totalCount": {
      "minimum": 0
    },
    "freeBytes": {
      "minimum": 0
    },
    "totalBytes": {
      "minimum": 0
    }
  },
  "EnrollmentRequest": {
    "code": {
      "maxLength": 100
    },
    "deviceSecret": {
      "pattern": "^[\\w+/=-]{43,128}$"
    },
    "hardwareId": {
      "minLength": 1,
      "maxLength": 200
    },
    "name": {
      "minLength": 1,
      "maxLength": 200
    },
    "model": {
      "minLength": 1,
      "maxLength": 200
    },
    "osVersion": {
      "minLength": 1,
      "maxLength": 40
    }
  },
  "EnrollmentTokenRequest": {
    "serverUrl": {
      "maxLength": 200
    }
  },
  "FileEntry": {
    "sizeBytes": {
      "minimum": 0
    }
  },
  "Frame": {
    "width": {
      "minimum": 1,
      "maximum": 10000
    },
    "height": {
      "minimum": 1,
      "maximum": 10000
    },
    "rotation": {
      "minimum": 0,
      "maximum": 3
    }
  },
  "Geofence": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "radiusM": {
      "minimum": 50,
      "maximum": 50000
    }
  },
  "GeofenceAlertEvent": {
    "geofenceName": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "GeofenceInput": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "radiusM": {
      "minimum": 50,
      "maximum": 50000
    }
  },
  "GroupInput": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "InstalledApp": {
    "packageName": {
      "pattern": "^[\\w.]{1,255}$"
    },
    "versionCode": {
      "minimum": 0
    },
    "managedConfig": {
      "maxItems": 50
    }
  },
  "InviteRequest": {
    "email": {
      "maxLength": 254,
      "pattern": "^[^\\s@\"(),:;<>[\\\\\\]]+@(?:[^\\s@\"(),.:;<>[\\\\\\]]+\\.)+[^\\s@\"(),.:;<>[\\\\\\]]{2,}$"
    },
    "serverUrl": {
      "maxLength": 200
    }
  },
  "KioskEvent": {
    "ageMs": {
      "minimum": 0
    }
  },
  "KioskReport": {
    "events": {
      "minItems": 1,
      "maxItems": 100
    }
  },
  "LocationPoint": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "accuracyM": {
      "minimum": 0
    }
  },
  "LocationReport": {
    "deviceTimeMs": {
      "minimum": 0
    },
    "points": {
      "maxItems": 200
    },
    "crossings": {
      "maxItems": 50
    }
  },
  "OrganizationInput": {
    "name": {
      "minLength": 2,
      "maxLength": 60
    }
  },
  "OrganizationUpdate": {
    "name": {
      "minLength": 2,
      "maxLength": 60
    }
  },
  "Policy": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "passcodeMinLength": {
      "minimum": 0,
      "maximum": 16
    },
    "lockTimeoutSec": {
      "minimum": 15,
      "maximum": 1800
    },
    "maxPatchAgeDays": {
      "minimum": 0,
      "maximum": 3650
    },
    "kioskPackages": {
      "maxItems": 50,
      "itemPattern": "^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+$"
    },
    "locationIntervalMin": {
      "minimum": 0,
      "maximum": 240
    },
    "geofenceIds": {
      "maxItems": 20
    }
  },
  "PolicyDetail": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "passcodeMinLength": {
      "minimum": 0,
      "maximum": 16
    },
    "lockTimeoutSec": {
      "minimum": 15,
      "maximum": 1800
    },
    "maxPatchAgeDays": {
      "minimum": 0,
      "maximum": 3650
    },
    "kioskPackages": {
      "maxItems": 50,
      "itemPattern": "^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+$"
    },
    "locationIntervalMin": {
      "minimum": 0,
      "maximum": 240
    },
    "geofenceIds": {
      "maxItems": 20
    }
  },
  "PolicyInput": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "passcodeMinLength": {
      "minimum": 0,
      "maximum": 16
    },
    "lockTimeoutSec": {
      "minimum": 15,
      "maximum": 1800
    },
    "maxPatchAgeDays": {
      "minimum": 0,
      "maximum": 3650
    },
    "kioskPackages": {
      "maxItems": 50,
      "itemPattern": "^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+$"
    },
    "locationIntervalMin": {
      "minimum": 0,
      "maximum": 240
    },
    "geofenceIds": {
      "maxItems": 20
    },
    "kioskExitPinHash": {
      "pattern": "^[0-9a-f]{32}:[0-9a-f]{64}$"
    }
  },
  "PolicySettings": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "passcodeMinLength": {
      "minimum": 0,
      "maximum": 16
    },
    "lockTimeoutSec": {
      "minimum": 15,
      "maximum": 1800
    },
    "maxPatchAgeDays": {
      "minimum": 0,
      "maximum": 3650
    },
    "kioskPackages": {
      "maxItems": 50,
      "itemPattern": "^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+$"
    },
    "locationIntervalMin": {
      "minimum": 0,
      "maximum": 240
    },
    "geofenceIds": {
      "maxItems": 20
    }
  },
  "PolicySummary": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "passcodeMinLength": {
      "minimum": 0,
      "maximum": 16
    },
    "lockTimeoutSec": {
      "minimum": 15,
      "maximum": 1800
    },
    "maxPatchAgeDays": {
      "minimum": 0,
      "maximum": 3650
    },
    "kioskPackages": {
      "maxItems": 50,
      "itemPattern": "^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+$"
    },
    "locationIntervalMin": {
      "minimum": 0,
      "maximum": 240
    },
    "geofenceIds": {
      "maxItems": 20
    }
  },
  "PolicyUpdate": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    },
    "passcodeMinLength": {
      "minimum": 0,
      "maximum": 16
    },
    "lockTimeoutSec": {
      "minimum": 15,
      "maximum": 1800
    },
    "maxPatchAgeDays": {
      "minimum": 0,
      "maximum": 3650
    },
    "kioskPackages": {
      "maxItems": 50,
      "itemPattern": "^[A-Za-z]\\w*(\\.[A-Za-z]\\w*)+$"
    },
    "locationIntervalMin": {
      "minimum": 0,
      "maximum": 240
    },
    "geofenceIds": {
      "maxItems": 20
    },
    "kioskExitPinHash": {
      "pattern": "^[0-9a-f]{32}:[0-9a-f]{64}$"
    }
  },
  "ReportedCrossing": {
    "geofenceName": {
      "minLength": 1,
      "maxLength": 60
    },
    "deviceTimeMs": {
      "minimum": 0
    }
  },
  "ReportedPoint": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    },
    "accuracyM": {
      "minimum": 0
    },
    "deviceTimeMs": {
      "minimum": 0
    }
  },
  "ScreenPoint": {
    "x": {
      "minimum": 0,
      "maximum": 1
    },
    "y": {
      "minimum": 0,
      "maximum": 1
    }
  },
  "SequencedFrame": {
    "width": {
      "minimum": 1,
      "maximum": 10000
    },
    "height": {
      "minimum": 1,
      "maximum": 10000
    },
    "rotation": {
      "minimum": 0,
      "maximum": 3
    }
  },
  "SignInCodeRequest": {
    "email": {
      "maxLength": 254,
      "pattern": "^[^\\s@\"(),:;<>[\\\\\\]]+@(?:[^\\s@\"(),.:;<>[\\\\\\]]+\\.)+[^\\s@\"(),.:;<>[\\\\\\]]{2,}$"
    }
  },
  "SignInVerification": {
    "email": {
      "maxLength": 254,
      "pattern": "^[^\\s@\"(),:;<>[\\\\\\]]+@(?:[^\\s@\"(),.:;<>[\\\\\\]]+\\.)+[^\\s@\"(),.:;<>[\\\\\\]]{2,}$"
    },
    "code": {
      "pattern": "^\\d{6}$"
    }
  },
  "StoredFile": {
    "sizeBytes": {
      "minimum": 0,
      "maximum": 100000000
    },
    "sha256": {
      "pattern": "^[0-9a-f]{64}$"
    }
  }
} as const;

export const queryConstraints = {
  "listDeviceLocations": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 2500
    }
  },
  "listLocationHistory": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 2500
    }
  },
  "listAdmins": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "listInvites": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "listEnrollmentTokens": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "listDevices": {
    "search": {
      "minLength": 0,
      "maxLength": 100
    },
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "countDevices": {
    "search": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "listCommands": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "getDirectory": {
    "path": {
      "maxLength": 4096
    }
  },
  "storeFile": {
    "sizeBytes": {
      "minimum": 0
    },
    "sha256": {
      "pattern": "^[0-9a-f]{64}$"
    }
  },
  "storeCommandFile": {
    "sizeBytes": {
      "minimum": 0
    },
    "sha256": {
      "pattern": "^[0-9a-f]{64}$"
    }
  },
  "listCatalogApps": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    },
    "search": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "listKnownApps": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    },
    "search": {
      "minLength": 0,
      "maxLength": 100
    }
  },
  "listPolicies": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "listPolicyVersions": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "listRolloutDevices": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "listGeofences": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "listGroups": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "listAudit": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  },
  "listDeviceAudit": {
    "cursor": {
      "maxLength": 1000
    },
    "limit": {
      "minimum": 1,
      "maximum": 200
    }
  }
} as const;
