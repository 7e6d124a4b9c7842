paths:
  /gates:
    get:
      operationId: listGates
      tags: [gates]
      summary: List the gates that are not archived, with their proofs
      x-roles: [admin]
      parameters:
        - name: siteId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: Every gate by site, oldest first. A site has at most 100.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GateList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createGate
      tags: [gates]
      summary: Add a gate
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GateCreate' }
      responses:
        '201':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}:
    get:
      operationId: getGate
      tags: [gates]
      summary: Get a gate
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateGate
      tags: [gates]
      summary: Change a gate's name, tag or beacon
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GateUpdate' }
      responses:
        '200':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}/rotate-secret:
    post:
      operationId: rotateGateSecret
      tags: [gates]
      summary: Replace the QR secret, which invalidates printed posters
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The gate with its new qrPayload.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}/archive:
    post:
      operationId: archiveGate
      tags: [gates]
      summary: Archive a gate, keeping its history
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The gate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Gate' }
        default: { $ref: '#/components/responses/Problem' }

  /gates/{id}/poster-link:
    post:
      operationId: createGatePosterLink
      tags: [gates]
      summary: Get a link to the printable QR poster
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignedLink' }
        default: { $ref: '#/components/responses/Problem' }

  /posters/{token}:
    get:
      operationId: getGatePoster
      tags: [gates]
      summary: Show the printable QR poster
      security: []
      parameters:
        - $ref: '#/components/parameters/LinkToken'
      responses:
        '200':
          description: The poster.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    Gate:
      type: object
      required: [id, siteId, siteName, name, qrPayload, archived]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        name: { type: string }
        qrPayload: { type: string, description: 'lintel:gate:<gate ID>:<HMAC signature>' }
        qrRotatedAt: { type: string, format: date-time }
        nfcTagId: { type: string, description: Upper-case hexadecimal without separators. }
        beaconUuid: { type: string, format: uuid }
        beaconMajor: { type: integer }
        beaconMinor: { type: integer }
        archived: { type: boolean }
    GateList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Gate' }
    GateCreate:
      type: object
      description: The three beacon fields are given together or not at all.
      required: [id, siteId, name]
      properties:
        id: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        name: { type: string, maxLength: 120 }
        nfcTagId:
          type: string
          description: 4 to 10 hexadecimal bytes in any case, with or without separators.
          maxLength: 64
          example: '04:A2:24:5B:6C:80:01'
        beaconUuid: { type: string, format: uuid }
        beaconMajor: { type: integer, minimum: 0, maximum: 65535 }
        beaconMinor: { type: integer, minimum: 0, maximum: 65535 }
    GateUpdate:
      type: object
      description: Omitted fields keep their values, and null removes the tag or the beacon.
      properties:
        name: { type: string, maxLength: 120 }
        nfcTagId:
          type: string
          description: 4 to 10 hexadecimal bytes in any case, with or without separators.
          maxLength: 64
          example: '04:A2:24:5B:6C:80:01'
          nullable: true
        beaconUuid: { type: string, format: uuid, nullable: true }
        beaconMajor: { type: integer, minimum: 0, maximum: 65535, nullable: true }
        beaconMinor: { type: integer, minimum: 0, maximum: 65535, nullable: true }
