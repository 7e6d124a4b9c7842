paths:
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the caller's notifications, newest first
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags: [notifications]
      summary: Mark all of the caller's notifications as read
      x-roles: [employee, supervisor, guard, admin]
      responses:
        '204':
          description: No notification is unread.
        default: { $ref: '#/components/responses/Problem' }
  /notifications/{id}/read:
    post:
      operationId: markNotificationRead
      tags: [notifications]
      summary: Mark a notification as read
      x-roles: [employee, supervisor, guard, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The notification is read.
        default: { $ref: '#/components/responses/Problem' }
  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [notifications]
      summary: Send the caller's pushes to this device until the session ends
      x-roles: [employee, supervisor, guard, admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204':
          description: The token is stored.
        default: { $ref: '#/components/responses/Problem' }

components:
  schemas:
    NotificationKind:
      type: string
      enum: [approvalRequested, requestApproved, requestRejected, alert, info]
    NotificationSubjectType:
      type: string
      enum: [approval, attendanceDay, attendanceRequest, correction, card, leave, visitor, vehicle]
    NotificationSubject:
      description: What a notification opens.
      type: object
      x-go-type: json.RawMessage
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/NotificationSubjectType' }
        id: { type: string, format: uuid }
        approvalKind: { $ref: '#/components/schemas/ApprovalKind' }
        date: { type: string, format: date }
        inTime: { $ref: '#/components/schemas/WallClockTime' }
    Notification:
      type: object
      required: [id, kind, title, body, subject, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        subject: { $ref: '#/components/schemas/NotificationSubject' }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, unreadCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Notification' }
        unreadCount: { type: integer, description: Counts the whole inbox. }
        nextCursor: { type: string }
    PushPlatform:
      type: string
      enum: [ios, android]
    PushToken:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 4096 }
        platform: { $ref: '#/components/schemas/PushPlatform' }
    LiveMessageType:
      type: string
      enum: [ready, refetch, heartbeat]
    LiveMessage:
      description: |
        A server message on the WebSocket at `/live-events`. The client's first message is
        `{"token": "<session token>"}`. The server answers `ready`, or closes with code 4401. It
        then sends `refetch` at most once a second and `heartbeat` every 25 seconds.
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/LiveMessageType' }
        topics:
          description: The tags of the operations whose responses have changed.
          type: array
          items: { type: string }
