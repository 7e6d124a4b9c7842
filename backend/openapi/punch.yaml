paths:
  /punch:
    post:
      operationId: createPunch
      tags: [attendance]
      summary: Punch in or out at a gate, at the server's time
      description: >-
        Refusals: 422 `unknownGate`, `missingGateProof`, `weakBeaconSignal`, `locationRequired`,
        `mockedLocation` or `outsideGeofence`, and 409 `directionRequired`.
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PunchInput' }
      responses:
        '200':
          description: The punch is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchResult' }
        default: { $ref: '#/components/responses/Problem' }
  /punch/sync:
    post:
      operationId: syncPunches
      tags: [attendance]
      summary: Submit up to 200 queued punches, at their device times
      x-max-body-bytes: 524288
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PunchSyncInput' }
      responses:
        '200':
          description: One verdict per punch, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchSyncResult' }
        default: { $ref: '#/components/responses/Problem' }
  /punch/status:
    get:
      operationId: getPunchStatus
      tags: [attendance]
      summary: Get the caller's punch state and the sites that the phone caches for offline use
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '200':
          description: The state and the sites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchOverview' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    AccessMethod:
      type: string
      enum: [nfc, qr, ble, manual]
    PunchMethod:
      type: string
      enum: [nfc, qr, ble]
    AttendanceSource:
      type: string
      enum: [self, supervisor, auto]
    PunchStatus:
      type: string
      enum: [accepted, duplicate, rejected]
    LocationStatus:
      type: string
      description: '`outside` is recorded only where the geofence is not required.'
      enum: [inside, outside, unverified]
    ReviewReason:
      type: string
      enum: [locationUnverified, clockSkew, lateSync]
    PunchLocation:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        accuracyM:
          type: number
          format: double
          minimum: 0
          maximum: 40000000
          description: Counts as 0 when omitted.
        mocked: { type: boolean }
        ageSeconds:
          type: integer
          minimum: 0
          maximum: 2147483647
          description: Age of the fix at the punch. A fix older than 60 s is not used.
    BeaconReading:
      type: object
      required: [uuid, major, minor, rssi]
      properties:
        uuid: { type: string, format: uuid }
        major: { type: integer, minimum: 0, maximum: 65535 }
        minor: { type: integer, minimum: 0, maximum: 65535 }
        rssi: { type: integer, minimum: -128, maximum: 127 }
    PunchInput:
      type: object
      required: [id, method]
      properties:
        id: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/PunchMethod' }
        nfcTagId: { type: string, maxLength: 128 }
        qrPayload: { type: string, maxLength: 512 }
        beacon: { $ref: '#/components/schemas/BeaconReading' }
        direction: { $ref: '#/components/schemas/Direction' }
        location:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PunchLocation' }]
    QueuedPunchInput:
      type: object
      required: [id, method, at, direction]
      properties:
        id: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/PunchMethod' }
        nfcTagId: { type: string, maxLength: 128 }
        qrPayload: { type: string, maxLength: 512 }
        beacon: { $ref: '#/components/schemas/BeaconReading' }
        direction: { $ref: '#/components/schemas/Direction' }
        location:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PunchLocation' }]
        at: { type: string, format: date-time, description: The device time of the punch. }
    PunchSyncInput:
      type: object
      required: [sentAt, punches]
      properties:
        sentAt: { type: string, format: date-time, description: The device time of this request. }
        punches:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/QueuedPunchInput' }
    AccessEvent:
      type: object
      description: An automatic out has the gate of its in, and the method `manual`.
      required:
        - id
        - userId
        - gateId
        - gateName
        - siteId
        - siteName
        - method
        - direction
        - at
        - workDate
        - lat
        - lng
        - source
        - offlineQueued
        - cardScan
        - missingIn
        - voided
        - reviewReasons
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        gateId: { type: string, format: uuid }
        gateName: { type: string, maxLength: 200 }
        siteId: { type: string, format: uuid }
        siteName: { type: string, maxLength: 200 }
        method: { $ref: '#/components/schemas/AccessMethod' }
        direction: { $ref: '#/components/schemas/Direction' }
        at: { type: string, format: date-time }
        workDate: { type: string, format: date }
        lat: { type: number, format: double, nullable: true, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, nullable: true, minimum: -180, maximum: 180 }
        accuracyM: { type: number, format: double, minimum: 0, maximum: 40000000 }
        locationStatus: { $ref: '#/components/schemas/LocationStatus' }
        source: { $ref: '#/components/schemas/AttendanceSource' }
        offlineQueued: { type: boolean }
        cardScan: { type: boolean, description: A guard scanned the person's card. }
        missingIn: { type: boolean, description: An out that closed no interval. }
        voided: { type: boolean, description: A rejected review removed it from the hours. }
        reviewReasons:
          type: array
          description: Why the punch went to review; empty if it did not.
          maxItems: 3
          items: { $ref: '#/components/schemas/ReviewReason' }
    PunchResult:
      type: object
      description: For a duplicate, `event` is the earlier punch that counts.
      required: [punchStatus, event]
      properties:
        punchStatus: { $ref: '#/components/schemas/PunchStatus' }
        event: { $ref: '#/components/schemas/AccessEvent' }
    PunchSyncItem:
      type: object
      description: Has `problem` when rejected, and `event` otherwise.
      required: [id, punchStatus]
      properties:
        id: { type: string, format: uuid }
        punchStatus: { $ref: '#/components/schemas/PunchStatus' }
        event: { $ref: '#/components/schemas/AccessEvent' }
        problem: { $ref: '#/components/schemas/Problem' }
    PunchSyncResult:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/PunchSyncItem' }
    PunchState:
      type: object
      description: >-
        `lastEvent` is the latest event of the last few days. While `punchedIn`, it is the in that
        opened the interval.
      required: [punchedIn, directionRequired, todayWorkedMinutes]
      properties:
        punchedIn: { type: boolean }
        lastEvent: { $ref: '#/components/schemas/AccessEvent' }
        autoPunchOutAt:
          type: string
          format: date-time
          description: >-
            While `punchedIn`, when the interval will close by itself. While `directionRequired`,
            when it did.
        directionRequired: { type: boolean }
        todayWorkedMinutes:
          type: integer
          minimum: 0
          description: Closed intervals of the shift that is open or ended today, or else of today.
    PunchGate:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 200 }
        beaconUuid: { type: string, format: uuid }
        beaconMajor: { type: integer, minimum: 0, maximum: 65535 }
        beaconMinor: { type: integer, minimum: 0, maximum: 65535 }
    PunchSite:
      type: object
      required: [id, name, lat, lng, radiusM, gates]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, maxLength: 200 }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        radiusM: { type: integer, minimum: 0 }
        gates:
          type: array
          items: { $ref: '#/components/schemas/PunchGate' }
    PunchOverview:
      type: object
      required: [state, sites]
      properties:
        state: { $ref: '#/components/schemas/PunchState' }
        sites:
          type: array
          items: { $ref: '#/components/schemas/PunchSite' }
