paths:
  /activity:
    get:
      operationId: listActivity
      tags: [activity]
      summary: List punches, visitor movements, vehicle logs and denials, newest first
      description: >-
        Everyone reads their own punches, denials and visits. A supervisor also reads those of their
        direct reports and the team's vehicles, a guard the visitors, vehicles and denials at their
        sites, and an admin everything.
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/ActivityKind' } }
        - { name: siteId, in: query, schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page of the feed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ActivityPage' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    ActivityKind:
      type: string
      enum: [punch, visitor, vehicle, denial]
    ActivityItem:
      type: object
      description: >-
        An event, with its details in the property that `kind` names. A vehicle item's `id` is that
        of its log.
      required: [id, kind, at, siteName]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ActivityKind' }
        at: { type: string, format: date-time }
        siteName: { type: string }
        gateName: { type: string }
        punch: { $ref: '#/components/schemas/PunchActivity' }
        visitor: { $ref: '#/components/schemas/VisitorActivity' }
        vehicle: { $ref: '#/components/schemas/VehicleActivity' }
        denial: { $ref: '#/components/schemas/DenialActivity' }
    PunchActivity:
      type: object
      required: [userId, userName, direction, method, source, cardScan, workDate]
      properties:
        userId: { type: string, format: uuid }
        userName: { type: string }
        direction: { $ref: '#/components/schemas/Direction' }
        method: { $ref: '#/components/schemas/AccessMethod' }
        source: { $ref: '#/components/schemas/AttendanceSource' }
        cardScan: { type: boolean }
        workDate: { type: string, format: date }
    VisitorActivity:
      type: object
      required: [visitorId, name, hostName, direction]
      properties:
        visitorId: { type: string, format: uuid }
        name: { type: string }
        hostName: { type: string }
        direction: { $ref: '#/components/schemas/Direction' }
    VehicleActivity:
      type: object
      required: [plate, type, direction, status]
      properties:
        plate: { type: string }
        type: { $ref: '#/components/schemas/VehicleType' }
        direction: { $ref: '#/components/schemas/Direction' }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
    DenialReason:
      type: string
      description: The first seven concern a card, and the rest a visitor pass.
      enum:
        - cardUnknown
        - cardRevoked
        - cardExpired
        - holderDeactivated
        - cardLocked
        - cardCodeInvalid
        - cardCodeReused
        - outsideWindow
        - wrongSite
        - notApproved
        - cancelled
        - notCheckedIn
    DenialActivity:
      type: object
      description: Has `cardId` or `visitorId`, and that person's `name`, unless the card is unknown.
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/DenialReason' }
        name: { type: string }
        cardId: { type: string, format: uuid }
        visitorId: { type: string, format: uuid }
    ActivityPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ActivityItem' }
        nextCursor: { type: string }
