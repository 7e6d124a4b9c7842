paths:
  /visitors/scan:
    post:
      operationId: scanVisitorPass
      tags: [visitors]
      summary: Check a visitor in or out by their pass
      x-roles: [guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorScanInput' }
      responses:
        '200':
          description: The visit after the scan
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        '422':
          description: The pass is denied
          content:
            application/problem+json:
              schema: { $ref: '#/components/schemas/VisitorScanProblem' }
        default: { $ref: '#/components/responses/Problem' }

  /visitors/{id}/events:
    post:
      operationId: createVisitorEvent
      tags: [visitors]
      summary: Check a visitor in or out without their pass
      description: The guards of the visit's site may do both. Its host may check the visitor out.
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorEventInput' }
      responses:
        '200':
          description: The visit
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visitor' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    VisitorScanOutcome:
      type: string
      description: What a scan did. Present only in the response to that scan.
      enum: [checkedIn, checkedOut, unchanged, verified]

    VisitorScanInput:
      type: object
      required: [id, passCode, gateId]
      properties:
        id: { type: string, format: uuid }
        passCode:
          type: string
          maxLength: 40
          description: In any case, with or without the dash.
        gateId: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/Direction' }
        verifyOnly: { type: boolean, description: Checks the pass and changes nothing. }

    VisitorEventInput:
      type: object
      required: [id, direction]
      properties:
        id: { type: string, format: uuid }
        direction: { $ref: '#/components/schemas/Direction' }

    VisitorScanProblem:
      allOf:
        - $ref: '#/components/schemas/Problem'
        - type: object
          properties:
            visitor: { $ref: '#/components/schemas/Visitor' }
