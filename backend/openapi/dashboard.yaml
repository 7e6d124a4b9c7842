paths:
  /dashboard:
    get:
      operationId: getDashboard
      tags: [dashboard]
      summary: Get everything that Home shows for the caller's roles
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - name: siteId
          in: query
          description: Narrows everything except `personal`, approvals and notifications.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The dashboard.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    Dashboard:
      type: object
      description: >-
        A property that the caller's roles do not grant is omitted. Each count is the length of the
        list that it names, for the same caller and site.
      required: [date, personal, unreadNotificationCount]
      properties:
        date: { type: string, format: date }
        personal: { $ref: '#/components/schemas/PersonalSummary' }
        unreadNotificationCount: { type: integer }
        headcount: { type: integer, description: Supervisor and admin. The team list. }
        presentCount: { type: integer, description: Supervisor and admin. Team filter `present`. }
        onSiteCount: { type: integer, description: Supervisor and admin. Team filter `onSite`. }
        onLeaveCount: { type: integer, description: Supervisor and admin. Team filter `leave`. }
        notInCount: { type: integer, description: Supervisor and admin. Team filter `notIn`. }
        pendingApprovalCount: { type: integer, description: Supervisor and admin. Approvals. }
        visitorsInsideCount:
          type: integer
          description: Supervisor, guard and admin. Visitor view `inside`.
        vehiclesInsideCount:
          type: integer
          description: Supervisor, guard and admin. Vehicle view `inside`.
        pendingVehicleCount:
          type: integer
          description: Supervisor, guard and admin. Vehicle view `pending`.
        recentActivity:
          type: array
          description: Supervisor, guard and admin.
          maxItems: 5
          items: { $ref: '#/components/schemas/ActivityItem' }
        notInYet:
          type: array
          description: Supervisor. The start of team filter `notIn`.
          maxItems: 5
          items: { $ref: '#/components/schemas/TeamMember' }
        expectedVisitors:
          type: array
          description: Guard. Today's next pending or approved visits at their sites.
          maxItems: 5
          items: { $ref: '#/components/schemas/ExpectedVisitor' }
        arrivalsByHour:
          type: array
          description: Admin. The number of today's first ins, indexed by local hour.
          minItems: 24
          maxItems: 24
          items: { type: integer }
        presenceTrend:
          type: array
          description: Admin. The last seven dates, ending today.
          minItems: 7
          maxItems: 7
          items: { $ref: '#/components/schemas/DailyPresence' }
        setup: { $ref: '#/components/schemas/OrganizationSummary' }
    PersonalSummary:
      type: object
      required: [punchState, weekWorkedMinutes, weekDays, expectedVisitorCount, attentionItems]
      properties:
        punchState: { $ref: '#/components/schemas/PunchState' }
        weekWorkedMinutes: { type: integer, description: Excludes the open interval. }
        weekDays:
          type: array
          description: Monday to Sunday of the current week.
          minItems: 7
          maxItems: 7
          items: { $ref: '#/components/schemas/DailyMinutes' }
        cardStatus: { $ref: '#/components/schemas/CardStatus' }
        leaveDaysLeft:
          type: number
          format: double
          description: This year's total. Omitted when the organization has no leave type.
        expectedVisitorCount:
          type: integer
          description: Today's pending or approved visits that the caller hosts.
        attentionItems:
          type: array
          items: { $ref: '#/components/schemas/AttentionItem' }
    AttentionKind:
      type: string
      enum: [visitApproval, autoOut, missingIn, cardExpiring]
    AttentionItem:
      type: object
      description: >-
        `autoOut` has `inTime` and `missingIn` has `outTime`, to prefill a correction of `date`.
        `visitApproval` has the visitor and the date of the visit. `cardExpiring` has the last
        valid date.
      required: [kind, date]
      properties:
        kind: { $ref: '#/components/schemas/AttentionKind' }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
        outTime: { $ref: '#/components/schemas/WallClockTime' }
        visitorId: { type: string, format: uuid }
        visitorName: { type: string }
    DailyMinutes:
      type: object
      required: [date, workedMinutes]
      properties:
        date: { type: string, format: date }
        workedMinutes: { type: integer }
    DailyPresence:
      type: object
      required: [date, presentCount]
      properties:
        date: { type: string, format: date }
        presentCount: { type: integer }
    ExpectedVisitor:
      type: object
      required: [id, name, hostName, windowStart, status]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        hostName: { type: string }
        windowStart: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/VisitorStatus' }
