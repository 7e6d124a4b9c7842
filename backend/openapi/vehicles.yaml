paths:
  /vehicles:
    get:
      operationId: listVehicleLogs
      tags: [vehicles]
      summary: List vehicle logs, newest first
      description: |
        Admins read every log, guards those of their sites, and supervisors those of vehicles that
        came for them or for a direct report.
      x-roles: [supervisor, guard, admin]
      parameters:
        - name: view
          in: query
          description: history by default.
          schema: { $ref: '#/components/schemas/VehicleView' }
        - name: siteId
          in: query
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of logs whose plate or driver matches search.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleLogPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: logVehicle
      tags: [vehicles]
      summary: Log a vehicle's entry or exit
      description: |
        The entry of a plate that is not in the register waits for approval. A new log cancels the
        plate's pending entry.
      x-roles: [guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleLogCreate' }
      responses:
        '201':
          description: The log.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleLog' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicles/counts:
    get:
      operationId: getVehicleCounts
      tags: [vehicles]
      summary: Count the logs of the inside and pending views
      x-roles: [supervisor, guard, admin]
      parameters:
        - name: siteId
          in: query
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicles/lookup:
    get:
      operationId: lookUpPlate
      tags: [vehicles]
      summary: Find a plate's register entry and latest log
      x-roles: [guard, admin]
      parameters:
        - name: plate
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Plate' }
      responses:
        '200':
          description: What is known about the plate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlateLookup' }
        default: { $ref: '#/components/responses/Problem' }
  /vehicles/{id}:
    get:
      operationId: getVehicleLog
      tags: [vehicles]
      summary: Get a vehicle log
      x-roles: [supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The log.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VehicleLog' }
        default: { $ref: '#/components/responses/Problem' }
  /registered-vehicles:
    get:
      operationId: listRegisteredVehicles
      tags: [vehicles]
      summary: List the register of known vehicles by plate
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of vehicles whose plate, driver or employee matches search.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegisteredVehiclePage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createRegisteredVehicle
      tags: [vehicles]
      summary: Add a vehicle to the register
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisteredVehicleCreate' }
      responses:
        '201':
          description: The vehicle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegisteredVehicle' }
        default: { $ref: '#/components/responses/Problem' }
  /registered-vehicles/{id}:
    put:
      operationId: updateRegisteredVehicle
      tags: [vehicles]
      summary: Replace a registered vehicle's details
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VehicleDetails' }
      responses:
        '200':
          description: The vehicle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RegisteredVehicle' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteRegisteredVehicle
      tags: [vehicles]
      summary: Remove a vehicle from the register, keeping its logs
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The plate is unknown again.
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    Plate:
      type: string
      description: Shown as typed, and compared without case, spaces or punctuation.
      maxLength: 24
    VehicleType:
      type: string
      enum: [car, bike, truck, other]
    VehicleView:
      type: string
      enum: [inside, pending, history]
    VehicleDetails:
      type: object
      required: [plate, type]
      properties:
        plate: { $ref: '#/components/schemas/Plate' }
        type: { $ref: '#/components/schemas/VehicleType' }
        driver: { type: string, maxLength: 120, x-go-type-skip-optional-pointer: true }
        linkedUserId: { type: string, format: uuid }
    VehicleLogCreate:
      description: Has at most one of linkedUserId and linkedVisitorId.
      allOf:
        - $ref: '#/components/schemas/VehicleDetails'
        - type: object
          required: [id, direction, gateId]
          properties:
            id: { type: string, format: uuid }
            linkedVisitorId: { type: string, format: uuid }
            direction: { $ref: '#/components/schemas/Direction' }
            gateId: { type: string, format: uuid }
    VehicleLog:
      type: object
      required:
        - id
        - plate
        - type
        - driver
        - direction
        - at
        - status
        - inside
        - siteId
        - siteName
        - gateId
        - gateName
        - loggedByName
      properties:
        id: { type: string, format: uuid }
        plate: { type: string }
        type: { $ref: '#/components/schemas/VehicleType' }
        driver: { type: string }
        direction: { $ref: '#/components/schemas/Direction' }
        at: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        inside:
          { type: boolean, description: This is an approved entry and the plate's latest log. }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        gateId: { type: string, format: uuid }
        gateName: { type: string }
        loggedByName: { type: string }
        linkedUserId: { type: string, format: uuid }
        linkedVisitorId: { type: string, format: uuid }
        linkedName:
          type: string
          description: The name of the linked employee or visitor.
          x-go-type-skip-optional-pointer: true
        approverId: { type: string, format: uuid, description: Who decided the entry. }
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
    VehicleLogPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/VehicleLog' }
        nextCursor: { type: string }
    VehicleCounts:
      type: object
      required: [insideCount, pendingCount]
      properties:
        insideCount: { type: integer }
        pendingCount: { type: integer }
    PlateLookup:
      description: latestLog is absent when it is at a site that the caller does not guard.
      type: object
      properties:
        registeredVehicle: { $ref: '#/components/schemas/RegisteredVehicle' }
        latestLog: { $ref: '#/components/schemas/VehicleLog' }
    RegisteredVehicleCreate:
      allOf:
        - $ref: '#/components/schemas/VehicleDetails'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    VehicleOwner:
      type: object
      required: [id, fullName, active]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        active: { type: boolean }
    RegisteredVehicle:
      type: object
      required: [id, plate, type, driver]
      properties:
        id: { type: string, format: uuid }
        plate: { type: string }
        type: { $ref: '#/components/schemas/VehicleType' }
        driver: { type: string }
        linkedUser: { $ref: '#/components/schemas/VehicleOwner' }
    RegisteredVehiclePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/RegisteredVehicle' }
        nextCursor: { type: string }
