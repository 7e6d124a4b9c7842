paths:
  /attendance/corrections:
    post:
      operationId: createCorrection
      tags: [attendance]
      summary: Request a correction, or correct a team member's day at once
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionInput' }
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/marks:
    post:
      operationId: createMark
      tags: [attendance]
      summary: Mark a team member present
      x-roles: [supervisor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkInput' }
      responses:
        '201':
          description: The mark, which applies at once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/marks/bulk:
    post:
      operationId: createMarks
      tags: [attendance]
      summary: Mark several team members present
      x-roles: [supervisor, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BulkMarkInput' }
      responses:
        '200':
          description: One result per mark, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkMarkResult' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/requests:
    get:
      operationId: listAttendanceRequests
      tags: [attendance]
      summary: List a person's corrections, marks and reviews, newest first
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { $ref: '#/components/parameters/AttendanceUserId' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: One page of requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceRequestList' }
        default: { $ref: '#/components/responses/Problem' }
  /attendance/requests/{id}/withdraw:
    post:
      operationId: withdrawAttendanceRequest
      tags: [attendance]
      summary: Withdraw one's pending correction, or a supervisor's mark or correction
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The request, now cancelled.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendanceRequest' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    AttendanceRequestKind:
      type: string
      enum: [correction, supervisorMark, punchReview]
    CorrectionInput:
      type: object
      description: An `outTime` before `inTime` is on the next date.
      required: [id, date, inTime, outTime, reason]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Defaults to the caller. }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
        outTime: { $ref: '#/components/schemas/WallClockTime' }
        reason: { type: string, minLength: 1, maxLength: 500 }
    MarkInput:
      type: object
      description: Without times, the mark counts the standard day.
      required: [id, userId, date, reason]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
        outTime: { $ref: '#/components/schemas/WallClockTime' }
        reason: { type: string, minLength: 1, maxLength: 500 }
    BulkMarkInput:
      type: object
      required: [marks]
      properties:
        marks:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: '#/components/schemas/MarkInput' }
    BulkMarkItem:
      type: object
      description: Has either `request` or `problem`.
      required: [id, userId]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        request: { $ref: '#/components/schemas/AttendanceRequest' }
        problem: { $ref: '#/components/schemas/Problem' }
    BulkMarkResult:
      type: object
      required: [items]
      properties:
        items:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/BulkMarkItem' }
    RecordedDay:
      type: object
      description: The day as it stands while a request is pending, and as it stood before the decision.
      required: [status, workedMinutes]
      properties:
        status: { $ref: '#/components/schemas/AttendanceStatus' }
        firstIn: { type: string, format: date-time }
        lastOut: { type: string, format: date-time }
        workedMinutes: { type: integer, minimum: 0 }
    AttendanceRequest:
      type: object
      description: >-
        `recorded` is omitted when the date had no punches. `approval` is omitted for a supervisor's
        mark or correction, which needs none.
      required:
        - id
        - kind
        - userId
        - userName
        - authorId
        - authorName
        - date
        - status
        - reviewReasons
        - canWithdraw
        - createdAt
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/AttendanceRequestKind' }
        userId: { type: string, format: uuid }
        userName: { type: string, maxLength: 200 }
        authorId: { type: string, format: uuid }
        authorName: { type: string, maxLength: 200 }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
        outTime: { $ref: '#/components/schemas/WallClockTime' }
        requestedMinutes: { type: integer, minimum: 0 }
        reason: { type: string, maxLength: 500 }
        reviewReasons:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/ReviewReason' }
        recorded: { $ref: '#/components/schemas/RecordedDay' }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        approverId: { type: string, format: uuid }
        comment: { type: string, maxLength: 500 }
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
        canWithdraw: { type: boolean }
        createdAt: { type: string, format: date-time }
    AttendanceRequestList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AttendanceRequest' }
        nextCursor: { type: string }
