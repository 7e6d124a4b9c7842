paths:
  /cards/scan:
    post:
      operationId: scanCard
      tags: [cards]
      summary: Verify a card at a gate, and record the holder's punch
      description: >-
        A retry with the same `id` repeats the stored verdict. 409 `directionRequired` stores
        nothing and does not use up the code, so the call can be repeated with a `direction`.
      x-roles: [guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CardScanRequest' }
      responses:
        '200':
          description: Access is granted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardVerdict' }
        '422':
          description: Access is denied, and the scan is logged.
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/CardDenial' }
        default: { $ref: '#/components/responses/Problem' }

  /cards/{id}/scans:
    get:
      operationId: listCardScans
      tags: [activity]
      summary: List a card's uses and denials, newest first
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of scans
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardScanPage' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    CardScanMethod:
      description: How the guard read the card. `manual` is a typed code.
      type: string
      enum: [nfc, qr, manual]

    CardDenialReason:
      type: string
      enum:
        - cardUnknown
        - cardRevoked
        - cardExpired
        - holderDeactivated
        - cardLocked
        - cardCodeInvalid
        - cardCodeReused

    CardScanRequest:
      type: object
      description: Spaces and punctuation in `cardNumber` and `totpCode` are ignored.
      required: [id, cardNumber, totpCode, gateId, method]
      properties:
        id: { type: string, format: uuid }
        cardNumber: { type: string, minLength: 1, maxLength: 40 }
        totpCode: { type: string, minLength: 1, maxLength: 40 }
        gateId: { type: string, format: uuid }
        method: { $ref: '#/components/schemas/CardScanMethod' }
        direction: { $ref: '#/components/schemas/Direction' }
        verifyOnly: { type: boolean, description: Uses up the code but records no punch. }

    CardHolder:
      type: object
      required: [userId, fullName, roles, cardNumber, cardExpiresAt]
      properties:
        userId: { type: string, format: uuid }
        fullName: { type: string, maxLength: 200 }
        roles: { type: array, maxItems: 4, items: { $ref: '#/components/schemas/Role' } }
        reportingHeadName: { type: string, maxLength: 200 }
        cardNumber: { type: string, maxLength: 12 }
        cardExpiresAt: { type: string, format: date-time }
        cardRevokedAt: { type: string, format: date-time }

    CardVerdict:
      type: object
      description: >-
        `holder` is absent for an unknown card number. `punchStatus` and `event` are absent for a
        denied or a verify-only scan.
      required: [id, at, gateName]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        gateName: { type: string, maxLength: 200 }
        holder: { $ref: '#/components/schemas/CardHolder' }
        punchStatus: { $ref: '#/components/schemas/PunchStatus' }
        event: { $ref: '#/components/schemas/AccessEvent' }

    CardDenial:
      description: A problem whose `errorCode` is a CardDenialReason.
      allOf:
        - $ref: '#/components/schemas/Problem'
        - type: object
          required: [verdict]
          properties:
            verdict: { $ref: '#/components/schemas/CardVerdict' }

    CardScan:
      type: object
      description: >-
        `denialReason` is absent for a granted scan, and `direction` for one that was not a punch.
      required: [id, at, method, gateName, guardName]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        method: { $ref: '#/components/schemas/CardScanMethod' }
        gateName: { type: string, maxLength: 200 }
        guardName: { type: string, maxLength: 200 }
        denialReason: { $ref: '#/components/schemas/CardDenialReason' }
        direction: { $ref: '#/components/schemas/Direction' }

    CardScanPage:
      type: object
      required: [items]
      properties:
        items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/CardScan' } }
        nextCursor: { type: string, maxLength: 2048 }
