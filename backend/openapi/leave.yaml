paths:
  /leave:
    get:
      operationId: listLeaveRequests
      tags: [leave]
      summary: List a person's leave requests, latest start date first
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/LeaveUserId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequestPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createLeaveRequest
      tags: [leave]
      summary: Apply for leave
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveRequestCreate' }
      responses:
        '201':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/preview:
    get:
      operationId: previewLeaveRequest
      tags: [leave]
      summary: Compute what a request would cost the caller, without storing it
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - { name: typeId, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: startDate, in: query, required: true, schema: { type: string, format: date } }
        - { name: endDate, in: query, required: true, schema: { type: string, format: date } }
        - { name: half, in: query, schema: { $ref: '#/components/schemas/DayHalf' } }
      responses:
        '200':
          description: The cost, and the problem that applying would meet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeavePreview' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/balances:
    get:
      operationId: listLeaveBalances
      tags: [leave]
      summary: List a person's balance of each leave type in a year
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/LeaveUserId'
        - $ref: '#/components/parameters/LeaveYear'
      responses:
        '200':
          description: The balances. An archived type appears only in a year in which it was used.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveBalanceList' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/adjustments:
    get:
      operationId: listLeaveAdjustments
      tags: [leave]
      summary: List the adjustments of a person's balances, newest first
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/LeaveUserId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of adjustments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveAdjustmentPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createLeaveAdjustment
      tags: [leave]
      summary: Add days to a person's balance, or remove days from it
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveAdjustmentCreate' }
      responses:
        '201':
          description: The adjustment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveAdjustment' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/{id}:
    get:
      operationId: getLeaveRequest
      tags: [leave]
      summary: Get a leave request
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }

  /leave/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      tags: [leave]
      summary: Cancel one's own pending request or, as an admin, any pending or approved request
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LeaveCancellation' }
      responses:
        '200':
          description: The cancelled request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LeaveRequest' }
        default: { $ref: '#/components/responses/Problem' }

components:
  parameters:
    LeaveUserId:
      name: userId
      in: query
      description: The caller by default. A supervisor may name a direct report, an admin anyone.
      schema: { type: string, format: uuid }
    LeaveYear:
      name: year
      in: query
      description: The current year by default.
      schema: { type: integer, minimum: 2000, maximum: 2200 }

  schemas:
    DayHalf:
      type: string
      enum: [first, second]
    LeaveRequestCreate:
      type: object
      required: [id, typeId, startDate, endDate]
      properties:
        id: { type: string, format: uuid }
        typeId: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfDay: { type: boolean, description: One date only; half defaults to first. }
        half: { $ref: '#/components/schemas/DayHalf' }
        reason: { type: string, maxLength: 500 }
    LeaveRequest:
      type: object
      required:
        [
          id,
          userId,
          userName,
          typeId,
          typeName,
          startDate,
          endDate,
          halfDay,
          days,
          status,
          createdAt,
          approval,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        userName: { type: string }
        typeId: { type: string, format: uuid }
        typeName: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        halfDay: { type: boolean }
        half: { $ref: '#/components/schemas/DayHalf' }
        days: { type: number, format: double }
        reason: { type: string }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
        createdAt: { type: string, format: date-time }
        approval: { $ref: '#/components/schemas/ApprovalProgress' }
        approverId: { type: string, format: uuid, description: Who decided the request. }
        comment: { type: string, description: The approver's comment. }
        cancelledByName: { type: string }
        cancellationReason: { type: string }
    LeaveRequestPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaveRequest' }
        nextCursor: { type: string }
    LeaveCancellation:
      type: object
      properties:
        reason: { type: string, maxLength: 500 }
    LeaveYearCost:
      type: object
      description: The part of a request that falls in one calendar year.
      required: [year, days, remainingDays]
      properties:
        year: { type: integer }
        days: { type: number, format: double }
        remainingDays: { type: number, format: double, description: The balance after the request. }
    LeavePreview:
      type: object
      required: [days, costs, holidays]
      properties:
        days: { type: number, format: double }
        costs:
          type: array
          items: { $ref: '#/components/schemas/LeaveYearCost' }
        holidays:
          type: array
          items: { $ref: '#/components/schemas/Holiday' }
        problem: { $ref: '#/components/schemas/Problem' }
    LeaveApproval:
      type: object
      description: A request as its approver sees it. Both lists are empty once it is decided.
      required: [request, costs, teammatesAway]
      properties:
        request: { $ref: '#/components/schemas/LeaveRequest' }
        costs:
          type: array
          items: { $ref: '#/components/schemas/LeaveYearCost' }
        teammatesAway:
          type: array
          description: Up to 20 overlapping requests of people with the same reporting head.
          items: { $ref: '#/components/schemas/TeammateLeave' }
    TeammateLeave:
      type: object
      required: [userName, startDate, endDate, status]
      properties:
        userName: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        status: { $ref: '#/components/schemas/ApprovalStatus' }
    LeaveBalance:
      type: object
      description: availableDays is annualDays + adjustmentDays - approvedDays - pendingDays.
      required:
        [typeId, typeName, annualDays, adjustmentDays, approvedDays, pendingDays, availableDays]
      properties:
        typeId: { type: string, format: uuid }
        typeName: { type: string }
        annualDays: { type: number, format: double }
        adjustmentDays: { type: number, format: double }
        approvedDays: { type: number, format: double }
        pendingDays: { type: number, format: double }
        availableDays: { type: number, format: double }
    LeaveBalanceList:
      type: object
      required: [year, userName, items]
      properties:
        year: { type: integer }
        userName: { type: string }
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaveBalance' }
    LeaveAdjustmentCreate:
      type: object
      required: [id, userId, typeId, year, days, reason]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        typeId: { type: string, format: uuid }
        year: { type: integer, minimum: 2000, maximum: 2200 }
        days: { type: number, format: double, minimum: -366, maximum: 366, multipleOf: 0.5 }
        reason: { type: string, maxLength: 500 }
    LeaveAdjustment:
      type: object
      required: [id, userId, typeId, typeName, year, days, reason, createdByName, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        typeId: { type: string, format: uuid }
        typeName: { type: string }
        year: { type: integer }
        days: { type: number, format: double }
        reason: { type: string }
        createdByName: { type: string }
        createdAt: { type: string, format: date-time }
    LeaveAdjustmentPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaveAdjustment' }
        nextCursor: { type: string }
