components:
  schemas:
    Account:
      additionalProperties: false
      properties:
        email:
          type: string
        id:
          format: uuid
          type: string
        username:
          type: string
      required:
        - id
        - username
      type: object
    Acknowledgement:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        enteredBy:
          description: The member, or the supervisor who gave the briefing.
          format: uuid
          type: string
        enteredByName:
          type: string
        itemId:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        version:
          format: int64
          type: integer
      required:
        - itemId
        - memberId
        - version
        - at
        - enteredBy
        - enteredByName
      type: object
    AcknowledgementInput:
      additionalProperties: false
      properties:
        at:
          description: By the device's clock. Defaults to now.
          format: date-time
          type: string
        clientId:
          format: uuid
          type: string
        deviceNow:
          description: The device's clock at this attempt, to correct its skew.
          format: date-time
          type: string
        itemId:
          format: uuid
          type: string
        version:
          format: int64
          minimum: 1
          type: integer
      required:
        - clientId
        - itemId
        - version
      type: object
    ActivityEntryDetail:
      additionalProperties: false
      properties:
        activityTypeId:
          format: uuid
          type: string
        assignmentId:
          format: uuid
          type: string
        batchCode:
          type: string
        batchId:
          format: uuid
          type: string
        clientId:
          format: uuid
          type: string
        crewSize:
          description: The number of members who share the quantity.
          format: int64
          type: integer
        date:
          description: The local date of start.
          format: date
          type: string
        end:
          format: date-time
          type: string
        enteredBy:
          format: uuid
          type: string
        id:
          format: uuid
          type: string
        isSafetyMissing:
          description: The member was deactivated when the work was entered, and had not acknowledged a required instruction.
          type: boolean
        isSafetyOutdated:
          description: The work was done under a safety instruction that has since been replaced.
          type: boolean
        locationId:
          format: uuid
          type: string
        locationName:
          description: Of locationId, or else of the batch's location.
          type: string
        memberId:
          format: uuid
          type: string
        note:
          type: string
        productName:
          description: With the product's size.
          type: string
        qty:
          description: This member's share of the quantity entered.
          format: double
          type: number
        start:
          format: date-time
          type: string
        voidReason:
          type: string
        voidedAt:
          format: date-time
          type: string
        voidedBy:
          format: uuid
          type: string
      required:
        - id
        - clientId
        - memberId
        - activityTypeId
        - start
        - end
        - date
        - crewSize
        - note
        - isSafetyOutdated
        - isSafetyMissing
        - enteredBy
      type: object
    ActivityOutput:
      additionalProperties: false
      properties:
        activityTypeId:
          format: uuid
          type: string
        iconName:
          type: string
        minutes:
          format: int64
          type: integer
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        qty:
          format: double
          type: number
        qtyPerHour:
          description: Per person-hour of the entries that have a quantity.
          format: double
          type: number
        unit:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - activityTypeId
        - name
        - unit
        - iconName
        - minutes
        - qty
      type: object
    ActivityType:
      additionalProperties: false
      properties:
        archivedAt:
          format: date-time
          type: string
        iconName:
          type: string
        id:
          format: uuid
          type: string
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        safetyItemIds:
          items:
            format: uuid
            type: string
          type: array
        unit:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - id
        - name
        - unit
        - iconName
        - safetyItemIds
      type: object
    AddedClockEvent:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        clientId:
          format: uuid
          type: string
        kind:
          enum:
            - in
            - out
          type: string
      required:
        - clientId
        - kind
        - at
      type: object
    Allocation:
      additionalProperties: false
      properties:
        batchId:
          format: uuid
          type: string
        commitmentId:
          format: uuid
          type: string
        qty:
          format: int64
          maximum: 100000000
          minimum: 1
          type: integer
      required:
        - commitmentId
        - batchId
        - qty
      type: object
    AllocationInput:
      additionalProperties: false
      properties:
        batchId:
          format: uuid
          type: string
        qty:
          format: int64
          maximum: 100000000
          minimum: 1
          type: integer
      required:
        - batchId
        - qty
      type: object
    AllocationsInput:
      additionalProperties: false
      properties:
        allocations:
          items:
            $ref: "#/components/schemas/AllocationInput"
          maxItems: 2000
          type: array
      required:
        - allocations
      type: object
    Area:
      additionalProperties: false
      properties:
        archivedAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        name:
          type: string
      required:
        - id
        - name
      type: object
    AssignableBatch:
      additionalProperties: false
      properties:
        allocatedQty:
          description: To this commitment.
          format: int64
          type: integer
        code:
          type: string
        freeQty:
          description: What is not allocated to any commitment.
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        isLate:
          description: The batch is not ready by the delivery week.
          type: boolean
        locationName:
          type: string
        proposedQty:
          description: The allocation after accepting the proposal.
          format: int64
          type: integer
        quantity:
          format: int64
          type: integer
        readyWeek:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - isLate
        - allocatedQty
        - proposedQty
        - id
        - code
        - locationName
        - quantity
        - freeQty
      type: object
    Assignment:
      additionalProperties: false
      properties:
        activityTypeId:
          format: uuid
          type: string
        batchId:
          format: uuid
          type: string
        crewId:
          format: uuid
          type: string
        durationMin:
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        locationId:
          format: uuid
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          type: array
        note:
          type: string
        planId:
          format: uuid
          type: string
        revision:
          format: int64
          type: integer
        start:
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          type: string
        targetQty:
          description: For all the members together.
          format: double
          type: number
      required:
        - id
        - planId
        - activityTypeId
        - memberIds
        - start
        - durationMin
        - note
        - revision
      type: object
    AssignmentDetail:
      additionalProperties: false
      properties:
        activityTypeId:
          format: uuid
          type: string
        batchCode:
          type: string
        batchId:
          format: uuid
          type: string
        crewId:
          format: uuid
          type: string
        crewName:
          type: string
        date:
          format: date
          type: string
        doneQty:
          description: The quantity that all its members have logged.
          format: double
          type: number
        durationMin:
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        locationId:
          format: uuid
          type: string
        locationName:
          description: Of locationId, or else of the batch's location.
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          type: array
        note:
          type: string
        planId:
          format: uuid
          type: string
        productName:
          description: With the product's size.
          type: string
        revision:
          format: int64
          type: integer
        start:
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          type: string
        targetQty:
          description: For all the members together.
          format: double
          type: number
        workLocationId:
          description: The location that locationName names.
          format: uuid
          type: string
      required:
        - date
        - doneQty
        - id
        - planId
        - activityTypeId
        - memberIds
        - start
        - durationMin
        - note
        - revision
      type: object
    AvailabilityBreakdown:
      additionalProperties: false
      properties:
        batches:
          description: They add up to physical.
          items:
            $ref: "#/components/schemas/StockBatch"
          type: array
        commitments:
          description: The open quantities of this week.
          items:
            $ref: "#/components/schemas/CommitmentShare"
          type: array
        figures:
          $ref: "#/components/schemas/WeekAvailability"
        held:
          description: They add up to otherWeekDemand.
          items:
            $ref: "#/components/schemas/CommitmentShare"
          type: array
      required:
        - figures
        - batches
        - commitments
        - held
      type: object
    AvailabilityList:
      additionalProperties: false
      properties:
        date:
          format: date
          type: string
        rows:
          items:
            $ref: "#/components/schemas/AvailabilityListRow"
          type: array
        weeks:
          items:
            pattern: ^2\d{3}-W\d{2}$
            type: string
          type: array
      required:
        - date
        - weeks
        - rows
      type: object
    AvailabilityListRow:
      additionalProperties: false
      properties:
        product:
          $ref: "#/components/schemas/Product"
        quantities:
          description: One for each of the list's weeks.
          items:
            format: int64
            type: integer
          type: array
      required:
        - product
        - quantities
      type: object
    AvailabilityWarning:
      additionalProperties: false
      properties:
        productId:
          format: uuid
          type: string
        shortQty:
          description: The deepest shortage in these weeks.
          format: int64
          type: integer
        weeks:
          items:
            pattern: ^2\d{3}-W\d{2}$
            type: string
          type: array
      required:
        - productId
        - weeks
        - shortQty
      type: object
    Badge:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        issuedAt:
          format: date-time
          type: string
        memberId:
          format: uuid
          type: string
        revokedAt:
          format: date-time
          type: string
      required:
        - id
        - memberId
        - issuedAt
      type: object
    Batch:
      additionalProperties: false
      properties:
        allocatedQty:
          description: Plants assigned to commitments.
          format: int64
          type: integer
        ancestorIds:
          description: The batches that this one was split from, root first.
          items:
            format: uuid
            type: string
          type: array
        code:
          type: string
        id:
          format: uuid
          type: string
        lastEventId:
          description: The latest event other than a note.
          format: uuid
          type: string
        locationId:
          format: uuid
          type: string
        photoKey:
          description: The latest photo.
          type: string
        pottedOn:
          format: date
          type: string
        productId:
          format: uuid
          type: string
        quantity:
          format: int64
          type: integer
        readyWeek:
          pattern: ^2\d{3}-W\d{2}$
          type: string
        revision:
          description: Rises with every change to the row, so a client can keep the newer of two copies.
          format: int64
          type: integer
        searchText:
          type: string
        sownOn:
          format: date
          type: string
        stage:
          description: The id of a growth stage.
          format: uuid
          type: string
        updatedAt:
          description: Opaque to clients, which send it back as baseUpdatedAt.
          format: date-time
          type: string
      required:
        - id
        - productId
        - code
        - quantity
        - locationId
        - stage
        - searchText
        - updatedAt
        - revision
      type: object
    BatchChanges:
      additionalProperties: false
      properties:
        batch:
          $ref: "#/components/schemas/Batch"
        events:
          items:
            $ref: "#/components/schemas/BatchEvent"
          type: array
        serverTime:
          description: Lets the device compare its own times with those of the events.
          format: date-time
          type: string
      required:
        - batch
        - events
        - serverTime
      type: object
    BatchDetail:
      additionalProperties: false
      properties:
        batch:
          $ref: "#/components/schemas/Batch"
        quantityPoints:
          items:
            $ref: "#/components/schemas/QuantityPoint"
          type: array
        relatedBatches:
          description: The other batches that descend from the same root.
          items:
            $ref: "#/components/schemas/Batch"
          type: array
      required:
        - batch
        - relatedBatches
        - quantityPoints
      type: object
    BatchEvent:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        batchId:
          format: uuid
          type: string
        batchUpdatedAt:
          description: The batch's updatedAt after this event.
          format: date-time
          type: string
        delta:
          format: int64
          type: integer
        fromLocationId:
          format: uuid
          type: string
        id:
          description: The request's clientId.
          format: uuid
          type: string
        isPottingOn:
          type: boolean
        isReversed:
          type: boolean
        kind:
          enum:
            - create
            - loss
            - adjust
            - move
            - split
            - growth
            - note
            - dispatch
            - reversal
          type: string
        memberId:
          format: uuid
          type: string
        memberName:
          type: string
        note:
          type: string
        photoKeys:
          items:
            type: string
          type: array
        previousReadyWeek:
          pattern: ^2\d{3}-W\d{2}$
          type: string
        previousStage:
          format: uuid
          type: string
        quantityAfter:
          format: int64
          type: integer
        readyWeek:
          pattern: ^2\d{3}-W\d{2}$
          type: string
        reason:
          description: Free text, when no reasonId applies.
          type: string
        reasonId:
          format: uuid
          type: string
        relatedBatchId:
          description: The other batch of a split.
          format: uuid
          type: string
        reversedEventId:
          format: uuid
          type: string
        stage:
          format: uuid
          type: string
        toLocationId:
          format: uuid
          type: string
      required:
        - id
        - batchId
        - kind
        - quantityAfter
        - photoKeys
        - batchUpdatedAt
        - memberId
        - memberName
        - at
      type: object
    BatchEventInput:
      additionalProperties: false
      properties:
        at:
          description: When it was entered on the phone. Defaults to now.
          format: date-time
          type: string
        baseUpdatedAt:
          description: The batch's updatedAt as the member saw it. A note needs none.
          maxLength: 60
          type: string
        childBatchId:
          description: The id of a split's child, generated by the phone.
          format: uuid
          type: string
        clientId:
          format: uuid
          type: string
        isReadyWeekCleared:
          type: boolean
        kind:
          description: move takes the whole batch; split takes qty plants into a child batch.
          enum:
            - loss
            - adjust
            - move
            - split
            - growth
            - note
          type: string
        note:
          maxLength: 20000
          type: string
        photoKeys:
          items:
            type: string
          maxItems: 10
          type: array
        pottingOn:
          $ref: "#/components/schemas/PottingOnInput"
        qty:
          description: Plants lost, the counted total, or plants split off.
          format: int64
          maximum: 100000000
          minimum: 0
          type: integer
        readyWeek:
          description: Absent keeps the ready week.
          pattern: ^2\d{3}-W\d{2}$
          type: string
        reason:
          maxLength: 200
          type: string
        reasonId:
          format: uuid
          type: string
        sentAt:
          description: The device's time at this attempt to send, which corrects at for the skew of its clock.
          format: date-time
          type: string
        stage:
          description: Absent keeps the stage.
          format: uuid
          type: string
        toLocationId:
          format: uuid
          type: string
      required:
        - clientId
        - kind
      type: object
    BatchEventResult:
      additionalProperties: false
      properties:
        batch:
          $ref: "#/components/schemas/Batch"
        event:
          $ref: "#/components/schemas/BatchEvent"
        relatedBatch:
          $ref: "#/components/schemas/Batch"
          description: The other batch of a split.
      required:
        - event
        - batch
      type: object
    BatchForecast:
      additionalProperties: false
      properties:
        qty:
          format: int64
          type: integer
      required:
        - qty
      type: object
    BatchLabour:
      additionalProperties: false
      properties:
        minutes:
          format: double
          type: number
        minutesPerPlant:
          description: Absent when the batch is empty.
          format: double
          type: number
      required:
        - minutes
      type: object
    BatchReason:
      additionalProperties: false
      properties:
        archivedAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        kind:
          enum:
            - loss
            - adjust
          type: string
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - kind
        - id
        - name
      type: object
    BatchReversalInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        reason:
          maxLength: 2000
          type: string
      required:
        - clientId
        - reason
      type: object
    BatchSummary:
      additionalProperties: false
      properties:
        allocatedQty:
          description: Plants assigned to commitments.
          format: int64
          type: integer
        code:
          type: string
        id:
          format: uuid
          type: string
        locationId:
          format: uuid
          type: string
        photoKey:
          description: The latest photo.
          type: string
        productId:
          format: uuid
          type: string
        quantity:
          format: int64
          type: integer
        readyWeek:
          pattern: ^2\d{3}-W\d{2}$
          type: string
        stage:
          description: The id of a growth stage.
          format: uuid
          type: string
      required:
        - id
        - productId
        - code
        - quantity
        - locationId
        - stage
      type: object
    BatchSyncPage:
      additionalProperties: false
      properties:
        cursor:
          description: Send it with the next request, now when hasMore and later otherwise.
          type: string
        hasMore:
          type: boolean
        isReset:
          description: True on the first page of a full sync, whose pages replace the client's copy.
          type: boolean
        items:
          items:
            $ref: "#/components/schemas/Batch"
          type: array
      required:
        - items
        - cursor
        - hasMore
        - isReset
      type: object
    BoardAttention:
      additionalProperties: false
      properties:
        flaggedEvents:
          description: Other members' unresolved events, newest first.
          items:
            $ref: "#/components/schemas/FlaggedClockEvent"
          type: array
        overdueReviewLists:
          items:
            $ref: "#/components/schemas/OverdueReviewList"
          type: array
        pendingLeaveCount:
          format: int64
          type: integer
        pendingTimesheetCount:
          format: int64
          type: integer
      required:
        - flaggedEvents
        - pendingTimesheetCount
        - pendingLeaveCount
        - overdueReviewLists
      type: object
    BoardLeave:
      additionalProperties: false
      properties:
        lastDate:
          format: date
          type: string
        partDayMin:
          format: int64
          type: integer
      required:
        - lastDate
      type: object
    BoardMember:
      additionalProperties: false
      properties:
        areaId:
          format: uuid
          type: string
        clockInId:
          description: The event that began the open shift.
          format: uuid
          type: string
        clockedInAt:
          format: date-time
          type: string
        displayName:
          type: string
        leave:
          $ref: "#/components/schemas/BoardLeave"
        manual:
          type: boolean
        memberId:
          format: uuid
          type: string
        siteId:
          format: uuid
          type: string
        work:
          $ref: "#/components/schemas/BoardWork"
          description: The work nearest to generatedAt; in notIn, the first assignment.
      required:
        - memberId
        - displayName
        - manual
      type: object
    BoardWork:
      additionalProperties: false
      properties:
        activityName:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        endAt:
          format: date-time
          type: string
        isLogged:
          description: False for an assignment, which the member may not be following.
          type: boolean
        locationName:
          type: string
        startAt:
          format: date-time
          type: string
      required:
        - activityName
        - startAt
        - endAt
        - isLogged
      type: object
    BriefingInput:
      additionalProperties: false
      properties:
        at:
          description: By the device's clock. Defaults to now.
          format: date-time
          type: string
        clientId:
          format: uuid
          type: string
        deviceNow:
          description: The device's clock at this attempt, to correct its skew.
          format: date-time
          type: string
        itemId:
          format: uuid
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          maxItems: 2000
          minItems: 1
          type: array
        version:
          format: int64
          minimum: 1
          type: integer
      required:
        - memberIds
        - clientId
        - itemId
        - version
      type: object
    BulkApproval:
      additionalProperties: false
      properties:
        approvedCount:
          description: A sheet that has changed, or is not submitted and clean, is skipped.
          format: int64
          type: integer
      required:
        - approvedCount
      type: object
    BulkApprovalInput:
      additionalProperties: false
      properties:
        timesheets:
          items:
            $ref: "#/components/schemas/TimesheetReference"
          maxItems: 5000
          minItems: 1
          type: array
      required:
        - timesheets
      type: object
    BulkInvitationInput:
      additionalProperties: false
      properties:
        memberIds:
          items:
            format: uuid
            type: string
          maxItems: 5000
          minItems: 1
          type: array
      required:
        - memberIds
      type: object
    CancelAssignmentInput:
      additionalProperties: false
      properties:
        baseRevision:
          format: int64
          type: integer
        reason:
          description: Required once the plan is published.
          maxLength: 500
          type: string
      required:
        - baseRevision
      type: object
    CancelReviewListInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    ChangeEmailInput:
      additionalProperties: false
      properties:
        currentPassword:
          maxLength: 200
          type: string
        email:
          format: email
          maxLength: 254
          type: string
      required:
        - currentPassword
      type: object
    ChangePasswordInput:
      additionalProperties: false
      properties:
        currentPassword:
          maxLength: 200
          type: string
        newPassword:
          maxLength: 200
          type: string
      required:
        - currentPassword
        - newPassword
      type: object
    ClockCorrection:
      additionalProperties: false
      properties:
        events:
          description: The voided and the added events, in order.
          items:
            $ref: "#/components/schemas/ClockEvent"
          type: array
      required:
        - events
      type: object
    ClockCorrectionInput:
      additionalProperties: false
      properties:
        addEvents:
          items:
            $ref: "#/components/schemas/AddedClockEvent"
          maxItems: 50
          type: array
        reason:
          maxLength: 500
          type: string
        voidEventIds:
          items:
            format: uuid
            type: string
          maxItems: 50
          type: array
      required:
        - reason
        - voidEventIds
        - addEvents
      type: object
    ClockEvent:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        enteredBy:
          description: The supervisor who recorded the event for the member.
          format: uuid
          type: string
        flags:
          items:
            enum:
              - late
              - skew
              - typed_time
              - retired_code
              - unpaired
            type: string
          type: array
        id:
          format: uuid
          type: string
        kind:
          enum:
            - in
            - out
          type: string
        manual:
          description: Recorded without scanning a poster or badge.
          type: boolean
        memberId:
          format: uuid
          type: string
        rawAt:
          description: The time that the phone sent, when it differs from at.
          format: date-time
          type: string
        reason:
          description: Present when a correction added the event.
          type: string
        receivedAt:
          format: date-time
          type: string
        resolvedAt:
          description: When a supervisor accepted the event's flags.
          format: date-time
          type: string
        resolvedBy:
          format: uuid
          type: string
        siteId:
          format: uuid
          type: string
        voidReason:
          type: string
        voidedAt:
          format: date-time
          type: string
        voidedBy:
          format: uuid
          type: string
      required:
        - id
        - memberId
        - kind
        - at
        - receivedAt
        - manual
        - flags
      type: object
    ClockEventInput:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        clientId:
          format: uuid
          type: string
        code:
          description: The scanned site code. Without it the event is manual.
          maxLength: 200
          type: string
        isTyped:
          description: A person typed the time, so it is not corrected for skew.
          type: boolean
        kind:
          enum:
            - in
            - out
          type: string
        sentAt:
          description: The device's time at this attempt to send.
          format: date-time
          type: string
      required:
        - clientId
        - kind
        - at
        - sentAt
      type: object
    ClockShift:
      additionalProperties: false
      properties:
        in:
          $ref: "#/components/schemas/ClockEvent"
        isOpen:
          description: The in is the member's latest event.
          type: boolean
        memberId:
          format: uuid
          type: string
        minutes:
          format: int64
          type: integer
        out:
          $ref: "#/components/schemas/ClockEvent"
        workDate:
          description: The local date of the first event.
          format: date
          type: string
      required:
        - memberId
        - workDate
        - minutes
        - isOpen
      type: object
    ClockState:
      additionalProperties: false
      properties:
        events:
          description: This week's events and the one before them, in order.
          items:
            $ref: "#/components/schemas/ClockEvent"
          type: array
      required:
        - events
      type: object
    Colleague:
      additionalProperties: false
      properties:
        active:
          type: boolean
        areaIds:
          items:
            format: uuid
            type: string
          type: array
        displayName:
          type: string
        hasAccount:
          type: boolean
        id:
          format: uuid
          type: string
        roles:
          items:
            enum:
              - worker
              - supervisor
              - sales
              - admin
            type: string
          type: array
        startDate:
          format: date
          type: string
      required:
        - id
        - displayName
        - roles
        - areaIds
        - startDate
        - active
        - hasAccount
      type: object
    Commitment:
      additionalProperties: false
      properties:
        customerName:
          type: string
        dispatchedQty:
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        productId:
          format: uuid
          type: string
        qty:
          format: int64
          type: integer
        reference:
          type: string
        status:
          enum:
            - open
            - fulfilled
            - cancelled
          type: string
        type:
          enum:
            - commitment
            - reservation
            - order
          type: string
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - id
        - customerName
        - productId
        - week
        - qty
        - dispatchedQty
        - type
        - status
        - reference
      type: object
    CommitmentChange:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        batchCode:
          type: string
        cause:
          enum:
            - loss
            - count
            - potting_on
            - delay
            - reversal
          type: string
        id:
          format: int64
          type: integer
        isUnresolved:
          type: boolean
        kind:
          enum:
            - create
            - quantity
            - week
            - type
            - customer
            - reference
            - cancel
            - assign
            - release
            - transfer
            - shortage
            - dispatch
            - reversal
          type: string
        memberName:
          type: string
        previousValue:
          description: Of the edited field.
          type: string
        qty:
          format: int64
          type: integer
        reason:
          type: string
        value:
          description: Of the edited field; the type for the kind create.
          type: string
      required:
        - id
        - kind
        - qty
        - previousValue
        - value
        - batchCode
        - reason
        - isUnresolved
        - memberName
        - at
      type: object
    CommitmentDetail:
      additionalProperties: false
      properties:
        batches:
          description: Oldest first. Empty unless the commitment is open.
          items:
            $ref: "#/components/schemas/AssignableBatch"
          type: array
        changes:
          description: Newest first.
          items:
            $ref: "#/components/schemas/CommitmentChange"
          type: array
        commitment:
          $ref: "#/components/schemas/CommitmentSummary"
      required:
        - commitment
        - batches
        - changes
      type: object
    CommitmentLineInput:
      additionalProperties: false
      properties:
        productId:
          format: uuid
          type: string
        qty:
          format: int64
          maximum: 100000000
          minimum: 1
          type: integer
      required:
        - productId
        - qty
      type: object
    CommitmentShare:
      additionalProperties: false
      properties:
        commitment:
          $ref: "#/components/schemas/Commitment"
        qty:
          format: int64
          type: integer
      required:
        - commitment
        - qty
      type: object
    CommitmentSummary:
      additionalProperties: false
      properties:
        allocatedQty:
          format: int64
          type: integer
        customerName:
          type: string
        dispatchedQty:
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        isOverdue:
          type: boolean
        lateQty:
          description: The part of allocatedQty that is not ready by the delivery week.
          format: int64
          type: integer
        outstandingQty:
          description: Open, and not allocated.
          format: int64
          type: integer
        productId:
          format: uuid
          type: string
        qty:
          format: int64
          type: integer
        reference:
          type: string
        shortQty:
          description: Above 0 while a shortage alert is unresolved.
          format: int64
          type: integer
        status:
          enum:
            - open
            - fulfilled
            - cancelled
          type: string
        type:
          enum:
            - commitment
            - reservation
            - order
          type: string
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - allocatedQty
        - lateQty
        - outstandingQty
        - shortQty
        - isOverdue
        - id
        - customerName
        - productId
        - week
        - qty
        - dispatchedQty
        - type
        - status
        - reference
      type: object
    CopyPlanInput:
      additionalProperties: false
      properties:
        baseRevision:
          format: int64
          type: integer
        clientId:
          format: uuid
          type: string
        fromDate:
          format: date
          type: string
      required:
        - clientId
        - fromDate
        - baseRevision
      type: object
    CreateAccountInput:
      additionalProperties: false
      properties:
        code:
          maxLength: 40
          type: string
        email:
          format: email
          maxLength: 254
          type: string
        password:
          maxLength: 200
          type: string
        username:
          maxLength: 100
          type: string
      required:
        - code
        - username
        - password
      type: object
    CreateActivityEntryInput:
      additionalProperties: false
      properties:
        activityTypeId:
          format: uuid
          type: string
        assignmentId:
          format: uuid
          type: string
        batchId:
          format: uuid
          type: string
        clientId:
          format: uuid
          type: string
        end:
          format: date-time
          type: string
        locationId:
          format: uuid
          type: string
        memberIds:
          description: Defaults to the caller. Others must be supervised by the caller.
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
        note:
          maxLength: 2000
          type: string
        qty:
          description: For all the members together.
          format: double
          maximum: 100000000
          minimum: 0
          type: number
        safetyVersions:
          additionalProperties:
            format: int64
            type: integer
          description: By item id, the versions of the safety items that the phone held.
          maxProperties: 20
          type: object
        start:
          format: date-time
          type: string
      required:
        - clientId
        - activityTypeId
        - start
        - end
      type: object
    CreateActivityTypeInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        iconName:
          maxLength: 40
          minLength: 1
          type: string
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        safetyItemIds:
          items:
            format: uuid
            type: string
          maxItems: 20
          type: array
        unit:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - clientId
        - name
        - iconName
        - safetyItemIds
      type: object
    CreateAreaInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        name:
          maxLength: 80
          type: string
      required:
        - clientId
        - name
      type: object
    CreateAssignmentInput:
      additionalProperties: false
      properties:
        activityTypeId:
          format: uuid
          type: string
        batchId:
          format: uuid
          type: string
        clientId:
          format: uuid
          type: string
        crewId:
          format: uuid
          type: string
        durationMin:
          format: int64
          maximum: 1440
          minimum: 1
          type: integer
        locationId:
          format: uuid
          type: string
        memberIds:
          description: When empty, the members of crewId.
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
        note:
          maxLength: 2000
          type: string
        start:
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          type: string
        targetQty:
          format: double
          maximum: 100000000
          minimum: 0.01
          type: number
      required:
        - clientId
        - activityTypeId
        - memberIds
        - start
        - durationMin
      type: object
    CreateBatchInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        code:
          description: Generated when blank.
          maxLength: 60
          type: string
        isInForecast:
          description: True reduces the forecast of readyWeek.
          type: boolean
        locationId:
          format: uuid
          type: string
        pottedOn:
          format: date
          type: string
        productId:
          format: uuid
          type: string
        quantity:
          format: int64
          maximum: 100000000
          minimum: 1
          type: integer
        readyWeek:
          pattern: ^2\d{3}-W\d{2}$
          type: string
        sownOn:
          format: date
          type: string
        stage:
          format: uuid
          type: string
      required:
        - clientId
        - productId
        - locationId
        - stage
        - quantity
        - isInForecast
      type: object
    CreateCommitmentsInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        customerName:
          maxLength: 120
          type: string
        lines:
          items:
            $ref: "#/components/schemas/CommitmentLineInput"
          maxItems: 200
          minItems: 1
          type: array
        reference:
          maxLength: 60
          type: string
        type:
          enum:
            - commitment
            - reservation
            - order
          type: string
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - clientId
        - lines
        - customerName
        - week
        - type
      type: object
    CreateCrewInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
        name:
          maxLength: 80
          type: string
      required:
        - clientId
        - name
        - memberIds
      type: object
    CreateDispatchInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        lines:
          items:
            $ref: "#/components/schemas/Allocation"
          maxItems: 2000
          minItems: 1
          type: array
      required:
        - clientId
        - lines
      type: object
    CreateHolidayInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        date:
          format: date
          type: string
        name:
          maxLength: 80
          type: string
      required:
        - clientId
        - date
        - name
      type: object
    CreateKnowledgeItemInput:
      additionalProperties: false
      properties:
        body:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        clientId:
          format: uuid
          type: string
        iconName:
          maxLength: 40
          type: string
        isSafety:
          type: boolean
        photoKeys:
          items:
            type: string
          maxItems: 10
          type: array
        title:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - clientId
        - title
        - body
        - isSafety
      type: object
    CreateLeaveTypeInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        iconName:
          maxLength: 40
          type: string
        isUnpaid:
          type: boolean
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - clientId
        - name
        - iconName
        - isUnpaid
      type: object
    CreateLocationInput:
      additionalProperties: false
      properties:
        areaId:
          format: uuid
          type: string
        clientId:
          format: uuid
          type: string
        code:
          maxLength: 60
          type: string
        name:
          maxLength: 120
          type: string
      required:
        - clientId
        - areaId
        - code
        - name
      type: object
    CreateMemberInput:
      additionalProperties: false
      properties:
        areaIds:
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
        clientId:
          format: uuid
          type: string
        contractMin:
          format: int64
          maximum: 10080
          minimum: 1
          type: integer
        displayName:
          maxLength: 120
          type: string
        language:
          enum:
            - en
            - es
            - nl
            - pl
            - ro
            - uk
          type: string
        payrollNumber:
          maxLength: 40
          type: string
        roles:
          items:
            enum:
              - worker
              - supervisor
              - sales
              - admin
            type: string
          minItems: 1
          type: array
          uniqueItems: true
        startDate:
          format: date
          type: string
        workingMinutes:
          description: Monday first. Defaults to 480 from Monday to Friday.
          items:
            format: int32
            type: integer
          maxItems: 7
          minItems: 7
          type: array
      required:
        - clientId
        - displayName
        - roles
        - areaIds
        - startDate
      type: object
    CreateProductInput:
      additionalProperties: false
      properties:
        botanicalName:
          maxLength: 120
          type: string
        clientId:
          format: uuid
          type: string
        iconName:
          maxLength: 40
          type: string
        name:
          maxLength: 120
          type: string
        size:
          maxLength: 40
          type: string
        sku:
          maxLength: 60
          type: string
        unitsPerTray:
          format: int64
          maximum: 10000
          minimum: 1
          type: integer
      required:
        - clientId
        - name
      type: object
    CreateReviewListInput:
      additionalProperties: false
      properties:
        batchIds:
          items:
            format: uuid
            type: string
          maxItems: 500
          type: array
        clientId:
          format: uuid
          type: string
        dueOn:
          format: date
          type: string
        locationIds:
          description: Adds the active batches at these locations.
          items:
            format: uuid
            type: string
          maxItems: 500
          type: array
        memberIds:
          description: The colleagues to notify.
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
        name:
          maxLength: 80
          type: string
      required:
        - clientId
        - name
      type: object
    CreateSiteInput:
      additionalProperties: false
      properties:
        areaId:
          format: uuid
          type: string
        clientId:
          format: uuid
          type: string
        name:
          maxLength: 80
          type: string
      required:
        - clientId
        - areaId
        - name
      type: object
    CreateTermInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        kind:
          enum:
            - stage
            - loss
            - adjust
          type: string
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - clientId
        - kind
        - name
      type: object
    Crew:
      additionalProperties: false
      properties:
        archivedAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          type: array
        name:
          type: string
      required:
        - id
        - name
        - memberIds
      type: object
    CrewAcknowledgement:
      additionalProperties: false
      properties:
        itemId:
          format: uuid
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          type: array
        version:
          format: int64
          type: integer
      required:
        - itemId
        - version
        - memberIds
      type: object
    CrewClockEventInput:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        badgeId:
          description: The scanned badge. Without it the event is manual.
          format: uuid
          type: string
        clientId:
          format: uuid
          type: string
        isTyped:
          description: A person typed the time, so it is not corrected for skew.
          type: boolean
        kind:
          enum:
            - in
            - out
          type: string
        sentAt:
          description: The device's time at this attempt to send.
          format: date-time
          type: string
      required:
        - clientId
        - kind
        - at
        - sentAt
      type: object
    CropTerms:
      additionalProperties: false
      properties:
        reasons:
          items:
            $ref: "#/components/schemas/BatchReason"
          type: array
        stages:
          items:
            $ref: "#/components/schemas/GrowthStage"
          type: array
      required:
        - stages
        - reasons
      type: object
    Customer:
      additionalProperties: false
      properties:
        name:
          type: string
      required:
        - name
      type: object
    DayPlan:
      additionalProperties: false
      properties:
        assignments:
          items:
            $ref: "#/components/schemas/PlannedAssignment"
          type: array
        members:
          description: The area's workers.
          items:
            $ref: "#/components/schemas/PlanMember"
          type: array
        previousDate:
          description: The latest earlier date that has a plan.
          format: date
          type: string
        revision:
          format: int64
          type: integer
        status:
          enum:
            - draft
            - published
          type: string
        version:
          format: int64
          type: integer
      required:
        - status
        - version
        - revision
        - assignments
        - members
      type: object
    DeactivationInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    Delivery:
      additionalProperties: false
      properties:
        commitments:
          items:
            $ref: "#/components/schemas/CommitmentSummary"
          type: array
        dispatches:
          description: Newest first.
          items:
            $ref: "#/components/schemas/DeliveryNote"
          type: array
        pickingLines:
          description: The allocations, in location order.
          items:
            $ref: "#/components/schemas/PickingLine"
          type: array
      required:
        - commitments
        - pickingLines
        - dispatches
      type: object
    DeliveryNote:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        customerName:
          type: string
        id:
          format: uuid
          type: string
        lines:
          items:
            $ref: "#/components/schemas/DeliveryNoteLine"
          type: array
        memberId:
          format: uuid
          type: string
        number:
          description: Of the delivery note; consecutive in the organization.
          format: int64
          type: integer
        reference:
          type: string
        reversalReason:
          type: string
        reversedAt:
          format: date-time
          type: string
        reversedBy:
          format: uuid
          type: string
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - lines
        - id
        - number
        - customerName
        - week
        - reference
        - memberId
        - at
      type: object
    DeliveryNoteLine:
      additionalProperties: false
      properties:
        batchCode:
          type: string
        isCountedSince:
          description: The batch has been counted since, so a reversal leaves its quantity unchanged.
          type: boolean
        productId:
          format: uuid
          type: string
        qty:
          format: int64
          type: integer
      required:
        - productId
        - batchCode
        - qty
      type: object
    DemandRow:
      additionalProperties: false
      properties:
        allocatedQty:
          format: int64
          type: integer
        commitmentCount:
          format: int64
          type: integer
        isOverdue:
          type: boolean
        openQty:
          format: int64
          type: integer
        outstandingQty:
          format: int64
          type: integer
        productId:
          format: uuid
          type: string
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - week
        - productId
        - commitmentCount
        - openQty
        - allocatedQty
        - outstandingQty
        - isOverdue
      type: object
    Dispatch:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        customerName:
          type: string
        id:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        number:
          description: Of the delivery note; consecutive in the organization.
          format: int64
          type: integer
        reference:
          type: string
        reversalReason:
          type: string
        reversedAt:
          format: date-time
          type: string
        reversedBy:
          format: uuid
          type: string
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - id
        - number
        - customerName
        - week
        - reference
        - memberId
        - at
      type: object
    Empty:
      additionalProperties: false
      type: object
    EntryRestrictionInput:
      additionalProperties: false
      properties:
        at:
          description: When it was entered on the phone. Defaults to now.
          format: date-time
          type: string
        clientId:
          format: uuid
          type: string
        isFromDuration:
          description: restrictedEntryUntil is the device's time plus a duration, so a slow device clock extends it.
          type: boolean
        note:
          maxLength: 200
          type: string
        replacedRestrictionId:
          description: The restrictionId that the member saw. Any other restriction can only be extended.
          format: uuid
          type: string
        restrictedEntryUntil:
          description: Absent to lift the restriction.
          format: date-time
          type: string
        sentAt:
          description: The device's time at this attempt to send, which corrects for the skew of its clock.
          format: date-time
          type: string
      required:
        - clientId
      type: object
    File:
      additionalProperties: false
      properties:
        content:
          contentEncoding: base64
          type: string
        contentType:
          type: string
        fileName:
          type: string
      required:
        - fileName
        - contentType
        - content
      type: object
    FlaggedClockEvent:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        enteredBy:
          description: The supervisor who recorded the event for the member.
          format: uuid
          type: string
        flags:
          items:
            enum:
              - late
              - skew
              - typed_time
              - retired_code
              - unpaired
            type: string
          type: array
        id:
          format: uuid
          type: string
        kind:
          enum:
            - in
            - out
          type: string
        manual:
          description: Recorded without scanning a poster or badge.
          type: boolean
        memberId:
          format: uuid
          type: string
        rawAt:
          description: The time that the phone sent, when it differs from at.
          format: date-time
          type: string
        reason:
          description: Present when a correction added the event.
          type: string
        receivedAt:
          format: date-time
          type: string
        resolvedAt:
          description: When a supervisor accepted the event's flags.
          format: date-time
          type: string
        resolvedBy:
          format: uuid
          type: string
        shiftStartAt:
          description: The time of its shift's first event, which decides the timesheet that holds it.
          format: date-time
          type: string
        siteId:
          format: uuid
          type: string
        voidReason:
          type: string
        voidedAt:
          format: date-time
          type: string
        voidedBy:
          format: uuid
          type: string
      required:
        - shiftStartAt
        - id
        - memberId
        - kind
        - at
        - receivedAt
        - manual
        - flags
      type: object
    Forecast:
      additionalProperties: false
      properties:
        productId:
          format: uuid
          type: string
        qty:
          format: int64
          type: integer
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - productId
        - week
        - qty
      type: object
    ForecastWeekInput:
      additionalProperties: false
      properties:
        qty:
          format: int64
          maximum: 100000000
          minimum: 0
          type: integer
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - week
        - qty
      type: object
    ForecastsInput:
      additionalProperties: false
      properties:
        weeks:
          items:
            $ref: "#/components/schemas/ForecastWeekInput"
          maxItems: 104
          type: array
      required:
        - weeks
      type: object
    GrowthStage:
      additionalProperties: false
      properties:
        archivedAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - id
        - name
      type: object
    Holiday:
      additionalProperties: false
      properties:
        date:
          format: date
          type: string
        id:
          format: uuid
          type: string
        name:
          type: string
      required:
        - id
        - date
        - name
      type: object
    ImportAmbiguities:
      additionalProperties: false
      properties:
        date:
          $ref: "#/components/schemas/ImportAmbiguity"
        number:
          $ref: "#/components/schemas/ImportAmbiguity"
        week:
          $ref: "#/components/schemas/ImportAmbiguity"
      type: object
    ImportAmbiguity:
      additionalProperties: false
      properties:
        readAs:
          type: string
        value:
          type: string
      required:
        - value
        - readAs
      type: object
    ImportChange:
      additionalProperties: false
      properties:
        detail:
          type: string
        label:
          type: string
        previousQty:
          format: int64
          type: integer
        qty:
          format: int64
          type: integer
        row:
          format: int64
          type: integer
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - row
        - label
      type: object
    ImportChangeList:
      additionalProperties: false
      properties:
        count:
          format: int64
          type: integer
        items:
          items:
            $ref: "#/components/schemas/ImportChange"
          type: array
      required:
        - count
        - items
      type: object
    ImportColumn:
      additionalProperties: false
      properties:
        example:
          type: string
        field:
          enum:
            - area
            - assignedBatches
            - batchCode
            - botanicalName
            - contractHours
            - customer
            - ignored
            - language
            - lastName
            - location
            - locationCode
            - name
            - namesakeTag
            - payrollNumber
            - picture
            - pottedOn
            - product
            - quantity
            - readyWeek
            - reference
            - roles
            - size
            - sku
            - sownOn
            - stage
            - startDate
            - type
            - unitsPerTray
            - week
            - weekColumn
            - workingHours
          type: string
        header:
          type: string
      required:
        - header
        - example
        - field
      type: object
    ImportRefusal:
      additionalProperties: false
      properties:
        column:
          type: string
        problem:
          $ref: "#/components/schemas/Problem"
        row:
          format: int64
          type: integer
        value:
          type: string
      required:
        - row
        - column
        - value
        - problem
      type: object
    ImportSummary:
      additionalProperties: false
      properties:
        ambiguities:
          $ref: "#/components/schemas/ImportAmbiguities"
        changed:
          $ref: "#/components/schemas/ImportChangeList"
        columns:
          items:
            $ref: "#/components/schemas/ImportColumn"
          type: array
        created:
          $ref: "#/components/schemas/ImportChangeList"
        createdMemberIds:
          items:
            format: uuid
            type: string
          type: array
        defaultLocation:
          description: Present when a new batch has no location of its own.
          type: string
        defaultReadyWeek:
          description: The ready week that such a batch gets.
          pattern: ^2\d{3}-W\d{2}$
          type: string
        fields:
          description: The fields that a column can be mapped to.
          items:
            enum:
              - area
              - assignedBatches
              - batchCode
              - botanicalName
              - contractHours
              - customer
              - ignored
              - language
              - lastName
              - location
              - locationCode
              - name
              - namesakeTag
              - payrollNumber
              - picture
              - pottedOn
              - product
              - quantity
              - readyWeek
              - reference
              - roles
              - size
              - sku
              - sownOn
              - stage
              - startDate
              - type
              - unitsPerTray
              - week
              - weekColumn
              - workingHours
            type: string
          type: array
        isMonthFirst:
          type: boolean
        keepsForecasts:
          description: True when reducedForecasts is not applied.
          type: boolean
        missingFields:
          description: Required fields without a column. No row is read until there are none.
          items:
            enum:
              - area
              - assignedBatches
              - batchCode
              - botanicalName
              - contractHours
              - customer
              - ignored
              - language
              - lastName
              - location
              - locationCode
              - name
              - namesakeTag
              - payrollNumber
              - picture
              - pottedOn
              - product
              - quantity
              - readyWeek
              - reference
              - roles
              - size
              - sku
              - sownOn
              - stage
              - startDate
              - type
              - unitsPerTray
              - week
              - weekColumn
              - workingHours
            type: string
          type: array
        needsReadyWeek:
          description: True when a new batch has no ready week of its own.
          type: boolean
        newAreas:
          $ref: "#/components/schemas/ImportChangeList"
        newLocations:
          $ref: "#/components/schemas/ImportChangeList"
        newProducts:
          $ref: "#/components/schemas/ImportChangeList"
          description: Products that the rows name and that do not exist yet.
        newStages:
          $ref: "#/components/schemas/ImportChangeList"
        reducedForecasts:
          $ref: "#/components/schemas/ImportChangeList"
        refusals:
          items:
            $ref: "#/components/schemas/ImportRefusal"
          type: array
        refusedCount:
          format: int64
          type: integer
        sheetName:
          type: string
        sheetNames:
          items:
            type: string
          type: array
        unchangedCount:
          format: int64
          type: integer
      required:
        - sheetNames
        - columns
        - fields
        - missingFields
        - ambiguities
        - isMonthFirst
        - created
        - changed
        - unchangedCount
        - refusedCount
        - refusals
        - newProducts
        - newLocations
        - newAreas
        - newStages
        - reducedForecasts
        - keepsForecasts
        - needsReadyWeek
        - createdMemberIds
      type: object
    Invitation:
      additionalProperties: false
      properties:
        code:
          type: string
        displayName:
          type: string
        expiresAt:
          format: date-time
          type: string
        language:
          enum:
            - en
            - es
            - nl
            - pl
            - ro
            - uk
          type: string
        mailStatus:
          enum:
            - none
            - queued
            - failed
          type: string
        memberId:
          format: uuid
          type: string
      required:
        - memberId
        - displayName
        - code
        - expiresAt
        - mailStatus
      type: object
    InvitationCode:
      additionalProperties: false
      properties:
        code:
          maxLength: 40
          type: string
      required:
        - code
      type: object
    InvitationInput:
      additionalProperties: false
      properties:
        email:
          format: email
          maxLength: 254
          type: string
      type: object
    InvitationPreview:
      additionalProperties: false
      properties:
        displayName:
          type: string
        organizationName:
          type: string
      required:
        - organizationName
        - displayName
      type: object
    IssueBadgesInput:
      additionalProperties: false
      properties:
        memberIds:
          items:
            format: uuid
            type: string
          maxItems: 2000
          minItems: 1
          type: array
      required:
        - memberIds
      type: object
    KnowledgeArchivalInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    KnowledgeItem:
      additionalProperties: false
      properties:
        archiveReason:
          type: string
        archivedAt:
          format: date-time
          type: string
        body:
          additionalProperties: false
          description: A line may start with '# ' (heading), '- ' or '1. ' (list item), or '! ' (warning).
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        changeNote:
          description: What the current version changed.
          type: string
        iconName:
          type: string
        id:
          format: uuid
          type: string
        isSafety:
          type: boolean
        photoKeys:
          items:
            type: string
          type: array
        revision:
          description: Increments with every edit, corrections included.
          format: int64
          type: integer
        title:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        updatedAt:
          format: date-time
          type: string
        version:
          description: An acknowledgement counts for one version.
          format: int64
          type: integer
      required:
        - id
        - title
        - body
        - photoKeys
        - iconName
        - isSafety
        - version
        - revision
        - changeNote
        - updatedAt
      type: object
    KnowledgeRevision:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        authorId:
          format: uuid
          type: string
        body:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        changeNote:
          type: string
        photoKeys:
          items:
            type: string
          type: array
        revision:
          format: int64
          type: integer
        title:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        version:
          format: int64
          type: integer
      required:
        - revision
        - version
        - title
        - body
        - photoKeys
        - changeNote
        - authorId
        - at
      type: object
    LanguageInput:
      additionalProperties: false
      properties:
        language:
          enum:
            - en
            - es
            - nl
            - pl
            - ro
            - uk
          type: string
      type: object
    LeaveAbsence:
      additionalProperties: false
      properties:
        from:
          format: date
          type: string
        isPending:
          type: boolean
        memberId:
          format: uuid
          type: string
        memberName:
          type: string
        requestId:
          format: uuid
          type: string
        to:
          format: date
          type: string
      required:
        - requestId
        - memberId
        - memberName
        - from
        - to
        - isPending
      type: object
    LeaveAdjustmentInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        kind:
          enum:
            - grant
            - correction
            - expiry
            - payout
          type: string
        leaveTypeId:
          format: uuid
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          maxItems: 5000
          minItems: 1
          type: array
        minutes:
          description: The amount per member. Only a correction may be negative.
          format: int64
          maximum: 240000
          minimum: -240000
          type: integer
        note:
          description: Required for a correction.
          maxLength: 500
          type: string
        remainingMin:
          description: "For an expiry or payout, instead of minutes: deducts whatever each balance has above this."
          format: int64
          maximum: 240000
          minimum: 0
          type: integer
      required:
        - clientId
        - leaveTypeId
        - memberIds
        - kind
      type: object
    LeaveAdjustmentResult:
      additionalProperties: false
      properties:
        memberCount:
          format: int64
          type: integer
        totalMin:
          description: Negative for a deduction.
          format: int64
          type: integer
      required:
        - memberCount
        - totalMin
      type: object
    LeaveBalance:
      additionalProperties: false
      properties:
        grantedMin:
          description: The balance directly after the latest grant; 0 without a grant.
          format: int64
          type: integer
        leaveTypeId:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        minutes:
          format: int64
          type: integer
      required:
        - memberId
        - leaveTypeId
        - minutes
        - grantedMin
      type: object
    LeaveBalanceSummary:
      additionalProperties: false
      properties:
        grantedMin:
          description: The balance directly after the latest grant; 0 without a grant.
          format: int64
          type: integer
        leaveType:
          $ref: "#/components/schemas/LeaveType"
        leaveTypeId:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        minutes:
          format: int64
          type: integer
        pendingMin:
          format: int64
          type: integer
      required:
        - pendingMin
        - leaveType
        - memberId
        - leaveTypeId
        - minutes
        - grantedMin
      type: object
    LeaveLedgerItem:
      additionalProperties: false
      properties:
        actorName:
          type: string
        at:
          format: date-time
          type: string
        balanceMin:
          description: The balance after this entry.
          format: int64
          type: integer
        canReverse:
          type: boolean
        date:
          description: The first date of the leave, the start of the week that earned time off in lieu, or the date of an adjustment. A reversal has the date of the entry that it reverses.
          format: date
          type: string
        id:
          format: int64
          type: integer
        isReversed:
          type: boolean
        kind:
          enum:
            - grant
            - leave
            - cancellation
            - toil
            - correction
            - expiry
            - payout
            - reversal
          type: string
        leaveTypeId:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        minutes:
          description: Negative for a deduction.
          format: int64
          type: integer
        note:
          type: string
        requestId:
          format: uuid
          type: string
      required:
        - actorName
        - isReversed
        - canReverse
        - id
        - memberId
        - leaveTypeId
        - kind
        - minutes
        - balanceMin
        - date
        - note
        - at
      type: object
    LeaveQuote:
      additionalProperties: false
      properties:
        availableMin:
          description: The balance less pending requests. Absent for an unpaid type.
          format: int64
          type: integer
        days:
          items:
            $ref: "#/components/schemas/LeaveRequestDay"
          type: array
        holidays:
          description: The holidays that fall on the member's working days.
          items:
            $ref: "#/components/schemas/Holiday"
          type: array
        minutes:
          format: int64
          type: integer
        refusal:
          $ref: "#/components/schemas/Problem"
          description: The problem that submitting would return.
      required:
        - minutes
        - days
        - holidays
      type: object
    LeaveReasonInput:
      additionalProperties: false
      properties:
        reason:
          description: Optional only when members cancel their own leave.
          maxLength: 500
          type: string
      type: object
    LeaveRequest:
      additionalProperties: false
      properties:
        cancellationReason:
          type: string
        cancelledAt:
          format: date-time
          type: string
        cancelledBy:
          format: uuid
          type: string
        createdAt:
          format: date-time
          type: string
        createdBy:
          format: uuid
          type: string
        decidedAt:
          format: date-time
          type: string
        deciderId:
          format: uuid
          type: string
        from:
          format: date
          type: string
        id:
          format: uuid
          type: string
        leaveTypeId:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        minutes:
          description: The cost, fixed when the request was made.
          format: int64
          type: integer
        partDayMin:
          format: int64
          type: integer
        reason:
          type: string
        rejectionReason:
          type: string
        status:
          enum:
            - pending
            - approved
            - rejected
            - cancelled
          type: string
        to:
          format: date
          type: string
      required:
        - id
        - memberId
        - leaveTypeId
        - from
        - to
        - minutes
        - reason
        - status
        - createdBy
        - createdAt
        - rejectionReason
        - cancellationReason
      type: object
    LeaveRequestDay:
      additionalProperties: false
      properties:
        date:
          format: date
          type: string
        minutes:
          format: int64
          type: integer
      required:
        - date
        - minutes
      type: object
    LeaveRequestDetail:
      additionalProperties: false
      properties:
        absences:
          description: "For supervisors: the first 20 overlapping requests of colleagues in the member's areas."
          items:
            $ref: "#/components/schemas/LeaveAbsence"
          type: array
        absentCount:
          description: The number of colleagues with an overlapping request.
          format: int64
          type: integer
        balanceMin:
          description: The member's current balance. Absent for an unpaid type.
          format: int64
          type: integer
        canCancel:
          type: boolean
        canDecide:
          type: boolean
        cancellationReason:
          type: string
        cancelledAt:
          format: date-time
          type: string
        cancelledBy:
          format: uuid
          type: string
        cancellerName:
          type: string
        createdAt:
          format: date-time
          type: string
        createdBy:
          format: uuid
          type: string
        days:
          items:
            $ref: "#/components/schemas/LeaveRequestDay"
          type: array
        decidedAt:
          format: date-time
          type: string
        deciderId:
          format: uuid
          type: string
        deciderName:
          type: string
        from:
          format: date
          type: string
        id:
          format: uuid
          type: string
        leaveTypeId:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        memberName:
          type: string
        minutes:
          description: The cost, fixed when the request was made.
          format: int64
          type: integer
        partDayMin:
          format: int64
          type: integer
        reason:
          type: string
        rejectionReason:
          type: string
        status:
          enum:
            - pending
            - approved
            - rejected
            - cancelled
          type: string
        to:
          format: date
          type: string
        typeIconName:
          type: string
        typeName:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - deciderName
        - cancellerName
        - days
        - canDecide
        - canCancel
        - memberName
        - typeName
        - typeIconName
        - absences
        - absentCount
        - id
        - memberId
        - leaveTypeId
        - from
        - to
        - minutes
        - reason
        - status
        - createdBy
        - createdAt
        - rejectionReason
        - cancellationReason
      type: object
    LeaveRequestInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        from:
          format: date
          type: string
        leaveTypeId:
          format: uuid
          type: string
        partDayMin:
          format: int64
          maximum: 1440
          minimum: 1
          type: integer
        reason:
          maxLength: 500
          type: string
        to:
          format: date
          type: string
      required:
        - clientId
        - leaveTypeId
        - from
        - to
      type: object
    LeaveRequestSummary:
      additionalProperties: false
      properties:
        absences:
          description: "For supervisors: the first 20 overlapping requests of colleagues in the member's areas."
          items:
            $ref: "#/components/schemas/LeaveAbsence"
          type: array
        absentCount:
          description: The number of colleagues with an overlapping request.
          format: int64
          type: integer
        balanceMin:
          description: The member's current balance. Absent for an unpaid type.
          format: int64
          type: integer
        cancellationReason:
          type: string
        cancelledAt:
          format: date-time
          type: string
        cancelledBy:
          format: uuid
          type: string
        createdAt:
          format: date-time
          type: string
        createdBy:
          format: uuid
          type: string
        decidedAt:
          format: date-time
          type: string
        deciderId:
          format: uuid
          type: string
        from:
          format: date
          type: string
        id:
          format: uuid
          type: string
        leaveTypeId:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        memberName:
          type: string
        minutes:
          description: The cost, fixed when the request was made.
          format: int64
          type: integer
        partDayMin:
          format: int64
          type: integer
        reason:
          type: string
        rejectionReason:
          type: string
        status:
          enum:
            - pending
            - approved
            - rejected
            - cancelled
          type: string
        to:
          format: date
          type: string
        typeIconName:
          type: string
        typeName:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - memberName
        - typeName
        - typeIconName
        - absences
        - absentCount
        - id
        - memberId
        - leaveTypeId
        - from
        - to
        - minutes
        - reason
        - status
        - createdBy
        - createdAt
        - rejectionReason
        - cancellationReason
      type: object
    LeaveReversalInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    LeaveType:
      additionalProperties: false
      properties:
        archivedAt:
          format: date-time
          type: string
        iconName:
          type: string
        id:
          format: uuid
          type: string
        isToil:
          type: boolean
        isUnpaid:
          description: An unpaid type needs no balance.
          type: boolean
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - id
        - name
        - iconName
        - isToil
        - isUnpaid
      type: object
    Location:
      additionalProperties: false
      properties:
        archivedAt:
          format: date-time
          type: string
        areaId:
          format: uuid
          type: string
        code:
          type: string
        id:
          format: uuid
          type: string
        name:
          type: string
        restrictedEntryNote:
          type: string
        restrictedEntryUntil:
          format: date-time
          type: string
        restrictionId:
          description: The clientId of the entry that last set or lifted the restriction.
          format: uuid
          type: string
      required:
        - id
        - areaId
        - code
        - name
      type: object
    Member:
      additionalProperties: false
      properties:
        active:
          type: boolean
        areaIds:
          items:
            format: uuid
            type: string
          type: array
        contractMin:
          format: int64
          type: integer
        displayName:
          type: string
        id:
          format: uuid
          type: string
        language:
          enum:
            - en
            - es
            - nl
            - pl
            - ro
            - uk
          type: string
        orgId:
          format: uuid
          type: string
        payrollNumber:
          type: string
        roles:
          items:
            enum:
              - worker
              - supervisor
              - sales
              - admin
            type: string
          type: array
        startDate:
          format: date
          type: string
        userId:
          format: uuid
          type: string
        workingMinutes:
          description: Monday first.
          items:
            format: int32
            type: integer
          type: array
      required:
        - id
        - orgId
        - displayName
        - roles
        - areaIds
        - startDate
        - active
        - workingMinutes
        - payrollNumber
      type: object
    MemberChange:
      additionalProperties: false
      properties:
        actorName:
          type: string
        at:
          format: date-time
          type: string
        contractMin:
          format: int64
          type: integer
        id:
          format: int64
          type: integer
        kind:
          enum:
            - contract
            - deactivation
            - reactivation
          type: string
        reason:
          type: string
      required:
        - id
        - kind
        - reason
        - actorName
        - at
      type: object
    MemberDetail:
      additionalProperties: false
      properties:
        changes:
          items:
            $ref: "#/components/schemas/MemberChange"
          type: array
        invitationExpiresAt:
          format: date-time
          type: string
        member:
          $ref: "#/components/schemas/Member"
        username:
          type: string
      required:
        - member
        - changes
      type: object
    MemberInput:
      additionalProperties: false
      properties:
        areaIds:
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
        contractMin:
          format: int64
          maximum: 10080
          minimum: 1
          type: integer
        displayName:
          maxLength: 120
          type: string
        language:
          enum:
            - en
            - es
            - nl
            - pl
            - ro
            - uk
          type: string
        payrollNumber:
          maxLength: 40
          type: string
        roles:
          items:
            enum:
              - worker
              - supervisor
              - sales
              - admin
            type: string
          minItems: 1
          type: array
          uniqueItems: true
        startDate:
          format: date
          type: string
        workingMinutes:
          description: Monday first. Defaults to 480 from Monday to Friday.
          items:
            format: int32
            type: integer
          maxItems: 7
          minItems: 7
          type: array
      required:
        - displayName
        - roles
        - areaIds
        - startDate
      type: object
    MemberSchedule:
      additionalProperties: false
      properties:
        assignments:
          items:
            $ref: "#/components/schemas/AssignmentDetail"
          type: array
        changes:
          items:
            $ref: "#/components/schemas/PlanChange"
          type: array
      required:
        - assignments
        - changes
      type: object
    Membership:
      additionalProperties: false
      properties:
        memberId:
          format: uuid
          type: string
        orgId:
          format: uuid
          type: string
        organizationName:
          type: string
        roles:
          items:
            enum:
              - worker
              - supervisor
              - sales
              - admin
            type: string
          type: array
      required:
        - memberId
        - orgId
        - organizationName
        - roles
      type: object
    MembershipList:
      additionalProperties: false
      properties:
        account:
          $ref: "#/components/schemas/Account"
        memberships:
          items:
            $ref: "#/components/schemas/Membership"
          type: array
      required:
        - account
        - memberships
      type: object
    Notification:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        id:
          format: int64
          type: integer
        kind:
          enum:
            - clock.corrected
            - discussions.added
            - hours.adjusted
            - hours.approved
            - hours.rejected
            - hours.reported
            - hours.resolved
            - knowledge.new_version
            - leave.approved
            - leave.cancelled
            - leave.recorded
            - leave.rejected
            - leave.requested
            - leave.withdrawn
            - planner.changed
            - planner.published
            - reviewLists.assigned
            - reviewLists.completed
            - sales.shortage
            - updates.reminder
            - updates.reply
          type: string
        parameters:
          additionalProperties: {}
          type: object
        readAt:
          format: date-time
          type: string
      required:
        - id
        - kind
        - parameters
        - createdAt
      type: object
    OnSiteBoard:
      additionalProperties: false
      properties:
        attention:
          $ref: "#/components/schemas/BoardAttention"
        generatedAt:
          format: date-time
          type: string
        notIn:
          description: Planned for today, without a clock event today.
          items:
            $ref: "#/components/schemas/BoardMember"
          type: array
        onLeave:
          items:
            $ref: "#/components/schemas/BoardMember"
          type: array
        onSite:
          items:
            $ref: "#/components/schemas/BoardMember"
          type: array
        overdueShifts:
          description: Clocked in for over 14 hours. They do not count as on site.
          items:
            $ref: "#/components/schemas/BoardMember"
          type: array
      required:
        - generatedAt
        - onSite
        - notIn
        - onLeave
        - overdueShifts
        - attention
      type: object
    OnboardingInput:
      additionalProperties: false
      properties:
        knowledgeItemIds:
          description: In checklist order.
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
          uniqueItems: true
      required:
        - knowledgeItemIds
      type: object
    OnboardingItem:
      additionalProperties: false
      properties:
        doneAt:
          description: For a safety item, when its current version was acknowledged.
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        knowledgeItemId:
          format: uuid
          type: string
        order:
          format: int64
          type: integer
      required:
        - id
        - order
        - knowledgeItemId
      type: object
    OpenUpdateCount:
      additionalProperties: false
      properties:
        count:
          description: At most 100.
          format: int64
          type: integer
      required:
        - count
      type: object
    Organization:
      additionalProperties: false
      properties:
        defaultLanguage:
          enum:
            - en
            - es
            - nl
            - pl
            - ro
            - uk
          type: string
        id:
          format: uuid
          type: string
        isWeekStartLocked:
          type: boolean
        modules:
          items:
            enum:
              - time
              - leave
              - planning
              - crop
              - sales
              - knowledge
            type: string
          type: array
        name:
          type: string
        timeZone:
          type: string
        weekStartsOn:
          description: 0 is Sunday.
          format: int64
          type: integer
      required:
        - id
        - name
        - modules
        - defaultLanguage
        - timeZone
        - weekStartsOn
        - isWeekStartLocked
      type: object
    OrganizationSelection:
      additionalProperties: false
      properties:
        orgId:
          format: uuid
          type: string
      required:
        - orgId
      type: object
    OverdueReviewList:
      additionalProperties: false
      properties:
        doneCount:
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        itemCount:
          format: int64
          type: integer
        name:
          type: string
      required:
        - id
        - name
        - itemCount
        - doneCount
      type: object
    PageActivityEntryDetail:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/ActivityEntryDetail"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageBatchEvent:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/BatchEvent"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageBatchSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/BatchSummary"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageCommitmentSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/CommitmentSummary"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageCustomer:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Customer"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageDemandRow:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/DemandRow"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageLeaveLedgerItem:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/LeaveLedgerItem"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageLeaveRequestSummary:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/LeaveRequestSummary"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageNotification:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Notification"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PagePayrollPeriod:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/PayrollPeriod"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageProductAvailability:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/ProductAvailability"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageReceivedUpdate:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/ReceivedUpdate"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageReviewList:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/ReviewList"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageThreadMessage:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/ThreadMessage"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageThreadPreview:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/ThreadPreview"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageTimesheet:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Timesheet"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageUpdate:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/Update"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PageUpdateReceipt:
      additionalProperties: false
      properties:
        items:
          items:
            $ref: "#/components/schemas/UpdateReceipt"
          type: array
        nextCursor:
          description: Absent on the last page.
          type: string
      required:
        - items
      type: object
    PayrollAmounts:
      additionalProperties: false
      properties:
        approvedMin:
          format: int64
          type: integer
        bankedMin:
          format: int64
          type: integer
        holidayMin:
          format: int64
          type: integer
        leaveMin:
          additionalProperties:
            format: int64
            type: integer
          description: By leave type id.
          type: object
        payableMin:
          description: approvedMin less bankedMin.
          format: int64
          type: integer
        payoutMin:
          additionalProperties:
            format: int64
            type: integer
          description: By leave type id.
          type: object
        recordedMin:
          format: int64
          type: integer
      required:
        - recordedMin
        - approvedMin
        - bankedMin
        - payableMin
        - holidayMin
        - leaveMin
        - payoutMin
      type: object
    PayrollExportInput:
      additionalProperties: false
      properties:
        format:
          description: The workbook holds the totals, the weeks and the days.
          enum:
            - xlsx
            - weeks_csv
            - days_csv
          type: string
        from:
          format: date
          type: string
        to:
          format: date
          type: string
      required:
        - format
        - from
        - to
      type: object
    PayrollLeaveType:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - id
        - name
      type: object
    PayrollMember:
      additionalProperties: false
      properties:
        active:
          type: boolean
        displayName:
          type: string
        id:
          format: uuid
          type: string
        payrollNumber:
          type: string
        total:
          $ref: "#/components/schemas/PayrollAmounts"
          description: Adjustments included.
        weeks:
          items:
            $ref: "#/components/schemas/PayrollWeek"
          type: array
      required:
        - id
        - displayName
        - payrollNumber
        - active
        - total
        - weeks
      type: object
    PayrollPaymentInput:
      additionalProperties: false
      properties:
        checksum:
          description: From the statement that the admin saw.
          maxLength: 64
          type: string
        clientId:
          format: uuid
          type: string
        from:
          format: date
          type: string
        to:
          format: date
          type: string
      required:
        - clientId
        - checksum
        - from
        - to
      type: object
    PayrollPeriod:
      additionalProperties: false
      properties:
        from:
          format: date
          type: string
        id:
          format: uuid
          type: string
        paidAt:
          format: date-time
          type: string
        payableMin:
          format: int64
          type: integer
        payerId:
          format: uuid
          type: string
        to:
          format: date
          type: string
        voidReason:
          type: string
        voidedAt:
          format: date-time
          type: string
        voiderId:
          format: uuid
          type: string
      required:
        - id
        - from
        - to
        - payableMin
        - paidAt
        - payerId
        - voidReason
      type: object
    PayrollStatement:
      additionalProperties: false
      properties:
        checksum:
          description: Identifies the amounts, for marking exactly these as paid.
          type: string
        firstDate:
          description: The first date of the period's first week.
          format: date
          type: string
        lastDate:
          description: The last date of the period's last week.
          format: date
          type: string
        leaveTypes:
          items:
            $ref: "#/components/schemas/PayrollLeaveType"
          type: array
        members:
          items:
            $ref: "#/components/schemas/PayrollMember"
          type: array
        period:
          $ref: "#/components/schemas/PayrollPeriod"
          description: Present when the period is paid.
        total:
          $ref: "#/components/schemas/PayrollAmounts"
        unapprovedWeeks:
          items:
            $ref: "#/components/schemas/UnapprovedWeek"
          type: array
      required:
        - firstDate
        - lastDate
        - checksum
        - total
        - members
        - unapprovedWeeks
        - leaveTypes
      type: object
    PayrollVoidInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    PayrollWeek:
      additionalProperties: false
      properties:
        amounts:
          $ref: "#/components/schemas/PayrollAmounts"
        isAdjustment:
          description: The amounts are the difference from what an earlier period paid.
          type: boolean
        weekStart:
          format: date
          type: string
      required:
        - weekStart
        - isAdjustment
        - amounts
      type: object
    PendingLeaveCount:
      additionalProperties: false
      properties:
        count:
          format: int64
          type: integer
      required:
        - count
      type: object
    PendingTimesheetCount:
      additionalProperties: false
      properties:
        count:
          description: At most 100.
          format: int64
          type: integer
      required:
        - count
      type: object
    Photo:
      additionalProperties: false
      properties:
        byteCount:
          format: int64
          type: integer
        contentType:
          type: string
        key:
          description: The value to store in a record's photoKeys.
          format: uuid
          type: string
      required:
        - key
        - contentType
        - byteCount
      type: object
    PickingLine:
      additionalProperties: false
      properties:
        batchCode:
          type: string
        batchId:
          format: uuid
          type: string
        commitmentId:
          format: uuid
          type: string
        isLate:
          description: The batch is not ready by the delivery week.
          type: boolean
        locationCode:
          type: string
        locationId:
          format: uuid
          type: string
        locationName:
          type: string
        productId:
          format: uuid
          type: string
        qty:
          format: int64
          maximum: 100000000
          minimum: 1
          type: integer
      required:
        - productId
        - batchCode
        - locationId
        - locationCode
        - locationName
        - isLate
        - commitmentId
        - batchId
        - qty
      type: object
    Plan:
      additionalProperties: false
      properties:
        areaId:
          format: uuid
          type: string
        date:
          format: date
          type: string
        id:
          format: uuid
          type: string
        publishedAt:
          format: date-time
          type: string
        revision:
          description: Counts every edit, a draft's too.
          format: int64
          type: integer
        status:
          enum:
            - draft
            - published
          type: string
        version:
          description: 0 for a draft, 1 at publication, then one more per edit.
          format: int64
          type: integer
      required:
        - id
        - areaId
        - date
        - status
        - version
        - revision
      type: object
    PlanChange:
      additionalProperties: false
      properties:
        activityTypeId:
          format: uuid
          type: string
        assignmentId:
          format: uuid
          type: string
        date:
          format: date
          type: string
        id:
          format: int64
          type: integer
        kind:
          enum:
            - added
            - removed
            - rescheduled
            - edited
          type: string
        start:
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          type: string
        version:
          format: int64
          type: integer
      required:
        - id
        - assignmentId
        - date
        - version
        - kind
        - activityTypeId
        - start
      type: object
    PlanMember:
      additionalProperties: false
      properties:
        availability:
          enum:
            - unassigned
            - assigned
            - leave
            - day_off
          type: string
        memberId:
          format: uuid
          type: string
      required:
        - memberId
        - availability
      type: object
    PlanRevisionInput:
      additionalProperties: false
      properties:
        baseRevision:
          format: int64
          type: integer
      required:
        - baseRevision
      type: object
    PlanWarning:
      additionalProperties: false
      properties:
        kind:
          enum:
            - restricted_entry
            - inactive
            - leave
            - double_booking
            - part_day_leave
            - pending_leave
            - safety
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          type: array
        until:
          description: The end of the restricted entry.
          format: date-time
          type: string
      required:
        - kind
        - memberIds
      type: object
    PlannedAssignment:
      additionalProperties: false
      properties:
        activityTypeId:
          format: uuid
          type: string
        batchCode:
          type: string
        batchId:
          format: uuid
          type: string
        crewId:
          format: uuid
          type: string
        crewName:
          type: string
        date:
          format: date
          type: string
        doneQty:
          description: The quantity that all its members have logged.
          format: double
          type: number
        durationMin:
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        locationId:
          format: uuid
          type: string
        locationName:
          description: Of locationId, or else of the batch's location.
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          type: array
        note:
          type: string
        planId:
          format: uuid
          type: string
        productName:
          description: With the product's size.
          type: string
        revision:
          format: int64
          type: integer
        start:
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          type: string
        targetQty:
          description: For all the members together.
          format: double
          type: number
        warnings:
          items:
            $ref: "#/components/schemas/PlanWarning"
          type: array
        workLocationId:
          description: The location that locationName names.
          format: uuid
          type: string
      required:
        - warnings
        - date
        - doneQty
        - id
        - planId
        - activityTypeId
        - memberIds
        - start
        - durationMin
        - note
        - revision
      type: object
    PottingOnInput:
      additionalProperties: false
      properties:
        isInForecast:
          type: boolean
        potCount:
          format: int64
          maximum: 100000000
          minimum: 1
          type: integer
        productId:
          format: uuid
          type: string
      required:
        - productId
        - potCount
        - isInForecast
      type: object
    Problem:
      additionalProperties: false
      properties:
        code:
          enum:
            - activity.end_before_start
            - activity.future_end
            - activity.overlap
            - activity.safety_required
            - activity.too_long
            - admin.inactive_member
            - admin.invalid_time_zone
            - admin.last_admin
            - admin.sales_needs_crop
            - admin.week_start_locked
            - auth.already_member
            - auth.invalid_invitation
            - auth.invalid_username
            - auth.password_too_long
            - auth.too_many_attempts
            - auth.username_taken
            - auth.wrong_password
            - clock.already_clocked_in
            - clock.empty_correction
            - clock.foreign_code
            - clock.future_time
            - clock.invalid_badge
            - clock.invalid_code
            - clock.not_clocked_in
            - clock.own_time
            - clock.unpaired_event
            - common.body_too_large
            - common.duplicate
            - common.forbidden
            - common.internal
            - common.invalid
            - common.invalid_week
            - common.not_found
            - common.required
            - common.too_high
            - common.too_long
            - common.too_low
            - common.too_short
            - common.unauthenticated
            - crop.already_reversed
            - crop.archived
            - crop.exceeds_quantity
            - crop.has_batches
            - crop.last_term
            - crop.not_reversible
            - crop.potted_too_early
            - crop.reason_required
            - crop.same_location
            - crop.same_product
            - crop.stale_batch
            - crop.superseded
            - hours.already_approved
            - hours.figures_changed
            - hours.future_date
            - hours.incomplete_shift
            - hours.not_submitted
            - hours.own_timesheet
            - hours.period_has_no_week
            - hours.period_in_future
            - hours.period_leaves_gap
            - hours.period_not_latest
            - hours.period_overlaps
            - hours.period_too_long
            - hours.timesheet_changed
            - knowledge.stale_edit
            - leave.after_deactivation
            - leave.already_decided
            - leave.deduction_over_balance
            - leave.duplicate_holiday
            - leave.end_before_start
            - leave.insufficient_balance
            - leave.no_working_time
            - leave.not_reversible
            - leave.nothing_to_deduct
            - leave.overlap
            - leave.part_day_on_range
            - leave.part_day_too_long
            - leave.range_too_long
            - leave.toil_required
            - leave.type_archived
            - leave.type_has_no_balance
            - media.storage_unavailable
            - media.too_many_pixels
            - media.unreadable
            - planner.already_published
            - planner.assignment_removed
            - planner.empty_plan
            - planner.nothing_to_copy
            - planner.source_not_earlier
            - planner.stale_assignment
            - planner.stale_plan
            - reports.invalid_period
            - reviewLists.cancelled
            - reviewLists.completed
            - reviewLists.due_in_past
            - reviewLists.no_batches
            - reviewLists.too_many_batches
            - sales.below_dispatched
            - sales.closed
            - sales.exceeds_allocation
            - sales.exceeds_batch
            - sales.exceeds_commitment
            - sales.mixed_deliveries
            - sales.wrong_product
            - transfer.ambiguous_record
            - transfer.archived_record
            - transfer.broken_quotes
            - transfer.different_name
            - transfer.different_product
            - transfer.empty_file
            - transfer.extra_cells
            - transfer.history_too_large
            - transfer.invalid_encoding
            - transfer.missing_columns
            - transfer.not_a_date
            - transfer.not_a_number
            - transfer.not_a_tag
            - transfer.not_a_week
            - transfer.not_an_allocation
            - transfer.not_seven_days
            - transfer.not_whole
            - transfer.own_admin_role
            - transfer.refused_rows
            - transfer.repeated_row
            - transfer.summary_row
            - transfer.too_many_columns
            - transfer.too_many_rows
            - transfer.too_many_stages
            - transfer.truncated_code
            - transfer.unknown_batch
            - transfer.unknown_choice
            - transfer.unknown_sku
            - transfer.unpacks_too_large
            - transfer.unsupported_file
            - updates.ack_not_requested
            - updates.no_recipients
            - updates.reply_not_allowed
            - updates.withdrawn
          type: string
        field:
          description: The request property that the problem is about.
          type: string
        parameters:
          additionalProperties: {}
          type: object
        status:
          format: int64
          type: integer
        title:
          description: English description for developers and logs.
          type: string
      required:
        - status
        - code
        - title
      type: object
    Product:
      additionalProperties: false
      properties:
        archivedAt:
          format: date-time
          type: string
        botanicalName:
          type: string
        iconName:
          type: string
        id:
          format: uuid
          type: string
        name:
          type: string
        size:
          type: string
        sku:
          type: string
        unitsPerTray:
          format: int64
          type: integer
      required:
        - id
        - name
        - sku
        - size
        - botanicalName
        - iconName
      type: object
    ProductAvailability:
      additionalProperties: false
      properties:
        available:
          description: In the current week.
          format: int64
          type: integer
        firstShortage:
          $ref: "#/components/schemas/WeekAvailability"
          description: The first week, from the current one, that is negative.
        nextIncrease:
          $ref: "#/components/schemas/WeekAvailability"
          description: The first later week that offers more.
        product:
          $ref: "#/components/schemas/Product"
      required:
        - product
        - available
      type: object
    ProductStock:
      additionalProperties: false
      properties:
        batchCount:
          format: int64
          type: integer
        label:
          type: string
        productId:
          format: uuid
          type: string
        quantity:
          format: int64
          type: integer
      required:
        - productId
        - label
        - quantity
        - batchCount
      type: object
    Profile:
      additionalProperties: false
      properties:
        account:
          $ref: "#/components/schemas/Account"
        isNewStarter:
          type: boolean
        member:
          $ref: "#/components/schemas/Member"
        organization:
          $ref: "#/components/schemas/Organization"
        permissions:
          items:
            enum:
              - crop.administer
              - crop.manage
              - crop.read
              - crop.record
              - directory.read
              - inbox.use
              - knowledge.administer
              - knowledge.read
              - leave.administer
              - leave.manage
              - leave.request
              - organization.administer
              - planning.administer
              - planning.manage
              - planning.record
              - products.manage
              - profile.use
              - reports.read
              - sales.manage
              - staff.manage
              - time.administer
              - time.manage
              - time.record
              - today.use
              - updates.send
            type: string
          type: array
      required:
        - account
        - member
        - organization
        - permissions
        - isNewStarter
      type: object
    QuantityPoint:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        quantity:
          format: int64
          type: integer
      required:
        - at
        - quantity
      type: object
    ReactivationInput:
      additionalProperties: false
      properties:
        startDate:
          format: date
          type: string
      required:
        - startDate
      type: object
    ReadNotificationsInput:
      additionalProperties: false
      properties:
        id:
          format: int64
          type: integer
        includesEarlier:
          description: Also marks every notification that is listed below it.
          type: boolean
      required:
        - id
      type: object
    ReceivedUpdate:
      additionalProperties: false
      properties:
        ackAt:
          format: date-time
          type: string
        allowsReply:
          type: boolean
        body:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        createdAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        isOpen:
          description: Unread, or not yet acknowledged where that is required.
          type: boolean
        readAt:
          format: date-time
          type: string
        repliedAt:
          format: date-time
          type: string
        reply:
          type: string
        requiresAck:
          type: boolean
        senderName:
          type: string
        title:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        withdrawnAt:
          format: date-time
          type: string
      required:
        - id
        - senderName
        - title
        - body
        - requiresAck
        - allowsReply
        - createdAt
        - isOpen
      type: object
    ReviewItem:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        batchId:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        reviewListId:
          format: uuid
          type: string
        status:
          enum:
            - open
            - done
            - skipped
          type: string
        version:
          description: Rises with each change, so a client can keep the newer of two copies.
          format: int64
          type: integer
      required:
        - reviewListId
        - batchId
        - status
        - version
      type: object
    ReviewItemDetail:
      additionalProperties: false
      properties:
        at:
          format: date-time
          type: string
        batchCode:
          type: string
        batchId:
          format: uuid
          type: string
        iconName:
          type: string
        locationId:
          format: uuid
          type: string
        locationName:
          type: string
        memberId:
          format: uuid
          type: string
        productName:
          description: With the size.
          type: string
        quantity:
          format: int64
          type: integer
        reviewListId:
          format: uuid
          type: string
        status:
          enum:
            - open
            - done
            - skipped
          type: string
        version:
          description: Rises with each change, so a client can keep the newer of two copies.
          format: int64
          type: integer
      required:
        - batchCode
        - productName
        - iconName
        - locationId
        - locationName
        - quantity
        - reviewListId
        - batchId
        - status
        - version
      type: object
    ReviewList:
      additionalProperties: false
      properties:
        cancelReason:
          type: string
        cancelledBy:
          format: uuid
          type: string
        closedAt:
          format: date-time
          type: string
        createdAt:
          format: date-time
          type: string
        createdBy:
          format: uuid
          type: string
        doneCount:
          format: int64
          type: integer
        dueOn:
          format: date
          type: string
        id:
          format: uuid
          type: string
        itemCount:
          format: int64
          type: integer
        name:
          type: string
        skippedCount:
          format: int64
          type: integer
        status:
          enum:
            - open
            - completed
            - cancelled
          type: string
      required:
        - id
        - name
        - status
        - itemCount
        - doneCount
        - skippedCount
        - createdBy
        - createdAt
      type: object
    ReviewListDetail:
      additionalProperties: false
      properties:
        cancelReason:
          type: string
        cancelledBy:
          format: uuid
          type: string
        closedAt:
          format: date-time
          type: string
        createdAt:
          format: date-time
          type: string
        createdBy:
          format: uuid
          type: string
        doneCount:
          format: int64
          type: integer
        dueOn:
          format: date
          type: string
        id:
          format: uuid
          type: string
        itemCount:
          format: int64
          type: integer
        items:
          items:
            $ref: "#/components/schemas/ReviewItemDetail"
          type: array
        name:
          type: string
        skippedCount:
          format: int64
          type: integer
        status:
          enum:
            - open
            - completed
            - cancelled
          type: string
      required:
        - items
        - id
        - name
        - status
        - itemCount
        - doneCount
        - skippedCount
        - createdBy
        - createdAt
      type: object
    ReviewMarkInput:
      additionalProperties: false
      properties:
        at:
          description: The device's time when the member marked the batch.
          format: date-time
          type: string
        batchId:
          format: uuid
          type: string
        clientId:
          format: uuid
          type: string
        sentAt:
          description: The device's time at this attempt. Only its distance from at counts, so a wrong clock does no harm.
          format: date-time
          type: string
        status:
          enum:
            - open
            - done
            - skipped
          type: string
      required:
        - clientId
        - batchId
        - status
        - at
        - sentAt
      type: object
    RevokeBadgeInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    Roster:
      additionalProperties: false
      properties:
        crews:
          items:
            $ref: "#/components/schemas/RosterCrew"
          type: array
        members:
          items:
            $ref: "#/components/schemas/RosterMember"
          type: array
      required:
        - members
        - crews
      type: object
    RosterCrew:
      additionalProperties: false
      properties:
        id:
          format: uuid
          type: string
        memberIds:
          items:
            format: uuid
            type: string
          type: array
        name:
          type: string
      required:
        - id
        - name
        - memberIds
      type: object
    RosterMember:
      additionalProperties: false
      properties:
        badgeId:
          format: uuid
          type: string
        displayName:
          type: string
        latestAt:
          format: date-time
          type: string
        latestKind:
          enum:
            - in
            - out
          type: string
        memberId:
          format: uuid
          type: string
      required:
        - memberId
        - displayName
      type: object
    RotateSiteCodeInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
      required:
        - clientId
      type: object
    SalesReasonInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    SavedCommitments:
      additionalProperties: false
      properties:
        commitments:
          items:
            $ref: "#/components/schemas/Commitment"
          type: array
        warnings:
          items:
            $ref: "#/components/schemas/AvailabilityWarning"
          type: array
      required:
        - commitments
        - warnings
      type: object
    SeenPlanChangesInput:
      additionalProperties: false
      properties:
        lastChangeId:
          description: Later changes stay unseen.
          format: int64
          type: integer
      required:
        - lastChangeId
      type: object
    SendUpdateInput:
      additionalProperties: false
      properties:
        allowsReply:
          type: boolean
        body:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        clientId:
          format: uuid
          type: string
        requiresAck:
          type: boolean
        targetAreaIds:
          description: Empty means every area; for a supervisor, each of their own.
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
        targetRoles:
          description: Empty means every role.
          items:
            enum:
              - worker
              - supervisor
              - sales
              - admin
            type: string
          type: array
          uniqueItems: true
        title:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - clientId
        - title
        - body
        - targetRoles
        - targetAreaIds
        - requiresAck
        - allowsReply
      type: object
    SessionToken:
      additionalProperties: false
      properties:
        token:
          type: string
      required:
        - token
      type: object
    SettingsInput:
      additionalProperties: false
      properties:
        defaultLanguage:
          enum:
            - en
            - es
            - nl
            - pl
            - ro
            - uk
          type: string
        modules:
          items:
            enum:
              - time
              - leave
              - planning
              - crop
              - sales
              - knowledge
            type: string
          type: array
          uniqueItems: true
        name:
          maxLength: 120
          type: string
        timeZone:
          maxLength: 64
          type: string
        weekStartsOn:
          format: int64
          maximum: 6
          minimum: 0
          type: integer
      required:
        - name
        - modules
        - defaultLanguage
        - timeZone
        - weekStartsOn
      type: object
    SetupProgress:
      additionalProperties: false
      properties:
        hasArea:
          type: boolean
        hasBatch:
          type: boolean
        hasColleague:
          type: boolean
        hasKnowledgeItem:
          type: boolean
        hasLeaveGrant:
          type: boolean
        hasSite:
          type: boolean
      required:
        - hasArea
        - hasSite
        - hasColleague
        - hasBatch
        - hasLeaveGrant
        - hasKnowledgeItem
      type: object
    Site:
      additionalProperties: false
      properties:
        archivedAt:
          format: date-time
          type: string
        areaId:
          format: uuid
          type: string
        id:
          format: uuid
          type: string
        name:
          type: string
        rotatedAt:
          format: date-time
          type: string
      required:
        - id
        - areaId
        - name
      type: object
    SitePoster:
      additionalProperties: false
      properties:
        code:
          type: string
        site:
          $ref: "#/components/schemas/Site"
      required:
        - site
        - code
      type: object
    StarterProgress:
      additionalProperties: false
      properties:
        displayName:
          type: string
        doneCount:
          format: int64
          type: integer
        memberId:
          format: uuid
          type: string
        startDate:
          format: date
          type: string
      required:
        - memberId
        - displayName
        - startDate
        - doneCount
      type: object
    StockBatch:
      additionalProperties: false
      properties:
        code:
          type: string
        freeQty:
          description: What is not allocated to any commitment.
          format: int64
          type: integer
        id:
          format: uuid
          type: string
        locationName:
          type: string
        quantity:
          format: int64
          type: integer
        readyWeek:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - id
        - code
        - locationName
        - quantity
        - freeQty
      type: object
    StockChangeGroup:
      additionalProperties: false
      properties:
        delta:
          format: int64
          type: integer
        eventCount:
          format: int64
          type: integer
        label:
          type: string
      required:
        - label
        - delta
        - eventCount
      type: object
    StockChangeReport:
      additionalProperties: false
      properties:
        delta:
          format: int64
          type: integer
        groups:
          items:
            $ref: "#/components/schemas/StockChangeGroup"
          type: array
        weeks:
          items:
            $ref: "#/components/schemas/WeeklyStockChange"
          type: array
      required:
        - delta
        - groups
        - weeks
      type: object
    StockReport:
      additionalProperties: false
      properties:
        products:
          items:
            $ref: "#/components/schemas/ProductStock"
          type: array
        quantity:
          format: int64
          type: integer
      required:
        - quantity
        - products
      type: object
    ThreadDetail:
      additionalProperties: false
      properties:
        code:
          type: string
        externalId:
          description: The Socket.IO room. Absent until the thread is started.
          type: string
        iconName:
          description: The picture of a batch's product.
          type: string
        messageCount:
          format: int64
          type: integer
        participantIds:
          items:
            format: uuid
            type: string
          type: array
        title:
          description: A batch's product and size, or a location's name.
          type: string
        unreadCount:
          format: int64
          type: integer
      required:
        - messageCount
        - unreadCount
        - participantIds
        - title
        - code
      type: object
    ThreadMessage:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        memberId:
          format: uuid
          type: string
        memberName:
          type: string
        photoKeys:
          items:
            type: string
          type: array
        sequence:
          description: Counts from 1 in each thread.
          format: int64
          type: integer
        text:
          type: string
      required:
        - id
        - sequence
        - memberId
        - memberName
        - text
        - photoKeys
        - createdAt
      type: object
    ThreadMessageInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        photoKeys:
          items:
            type: string
          maxItems: 6
          type: array
        text:
          maxLength: 20000
          type: string
      required:
        - clientId
        - text
      type: object
    ThreadParticipantsInput:
      additionalProperties: false
      properties:
        memberIds:
          items:
            format: uuid
            type: string
          maxItems: 200
          minItems: 1
          type: array
      required:
        - memberIds
      type: object
    ThreadPreview:
      additionalProperties: false
      properties:
        code:
          type: string
        contextId:
          format: uuid
          type: string
        contextType:
          enum:
            - batch
            - location
          type: string
        iconName:
          description: The picture of a batch's product.
          type: string
        id:
          format: uuid
          type: string
        lastActivityAt:
          format: date-time
          type: string
        lastMemberName:
          description: Absent while the thread has no message.
          type: string
        lastText:
          description: The start of the latest message. Absent for photos without text.
          type: string
        title:
          description: A batch's product and size, or a location's name.
          type: string
        unreadCount:
          format: int64
          type: integer
      required:
        - id
        - unreadCount
        - lastActivityAt
        - contextType
        - contextId
        - title
        - code
      type: object
    ThreadReadInput:
      additionalProperties: false
      properties:
        sequence:
          description: The newest message that the member has seen.
          format: int64
          maximum: 2000000000
          minimum: 1
          type: integer
      required:
        - sequence
      type: object
    TimeReport:
      additionalProperties: false
      properties:
        createdAt:
          format: date-time
          type: string
        date:
          format: date
          type: string
        id:
          format: uuid
          type: string
        kind:
          enum:
            - missing_in
            - missing_out
            - wrong_time
            - missing_shift
          type: string
        memberId:
          format: uuid
          type: string
        message:
          type: string
        reply:
          type: string
        resolvedAt:
          format: date-time
          type: string
        resolverId:
          format: uuid
          type: string
      required:
        - id
        - memberId
        - date
        - kind
        - message
        - createdAt
        - reply
      type: object
    TimeReportInput:
      additionalProperties: false
      properties:
        clientId:
          format: uuid
          type: string
        date:
          format: date
          type: string
        kind:
          enum:
            - missing_in
            - missing_out
            - wrong_time
            - missing_shift
          type: string
        message:
          maxLength: 500
          type: string
      required:
        - clientId
        - date
        - kind
      type: object
    TimeReportResolutionInput:
      additionalProperties: false
      properties:
        reply:
          maxLength: 500
          type: string
      type: object
    Timesheet:
      additionalProperties: false
      properties:
        approvedMin:
          description: Stands until the next approval, whatever the status.
          format: int64
          type: integer
        approverId:
          description: Who last approved or rejected the sheet.
          format: uuid
          type: string
        bankedMin:
          description: The part of approvedMin that became time off in lieu.
          format: int64
          type: integer
        issues:
          description: Empty for a clean sheet.
          items:
            enum:
              - unpaired
              - open_shift
              - long_shift
              - typed_time
              - open_report
              - changed
            type: string
          type: array
        lateCount:
          description: Events received late.
          format: int64
          type: integer
        manualCount:
          description: Events recorded without a scan.
          format: int64
          type: integer
        memberId:
          format: uuid
          type: string
        plannedMin:
          format: int64
          type: integer
        reason:
          description: Why it was rejected, or why approvedMin differs from recordedMin.
          type: string
        recordedMin:
          format: int64
          type: integer
        status:
          enum:
            - open
            - submitted
            - approved
            - rejected
          type: string
        weekStart:
          format: date
          type: string
      required:
        - memberId
        - weekStart
        - status
        - plannedMin
        - recordedMin
        - bankedMin
        - issues
        - manualCount
        - lateCount
      type: object
    TimesheetAbsence:
      additionalProperties: false
      properties:
        minutes:
          description: Absent for a holiday.
          format: int64
          type: integer
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - name
      type: object
    TimesheetApprovalInput:
      additionalProperties: false
      properties:
        approvedMin:
          format: int64
          maximum: 10080
          minimum: 0
          type: integer
        reason:
          description: Required when approvedMin differs from recordedMin.
          maxLength: 500
          type: string
        recordedMin:
          description: The total that the approver saw.
          format: int64
          type: integer
      required:
        - recordedMin
        - approvedMin
      type: object
    TimesheetDay:
      additionalProperties: false
      properties:
        absences:
          items:
            $ref: "#/components/schemas/TimesheetAbsence"
          type: array
        date:
          format: date
          type: string
        plannedMin:
          format: int64
          type: integer
        recordedMin:
          format: int64
          type: integer
        shifts:
          items:
            $ref: "#/components/schemas/ClockShift"
          type: array
        voidedEvents:
          items:
            $ref: "#/components/schemas/ClockEvent"
          type: array
      required:
        - date
        - plannedMin
        - recordedMin
        - shifts
        - voidedEvents
        - absences
      type: object
    TimesheetDetail:
      additionalProperties: false
      properties:
        contractMin:
          description: Approved minutes above it are banked. Absent when the week earns no time off in lieu.
          format: int64
          type: integer
        days:
          items:
            $ref: "#/components/schemas/TimesheetDay"
          type: array
        history:
          description: Newest first.
          items:
            $ref: "#/components/schemas/TimesheetEvent"
          type: array
        reports:
          items:
            $ref: "#/components/schemas/TimeReport"
          type: array
        timesheet:
          $ref: "#/components/schemas/Timesheet"
      required:
        - timesheet
        - days
        - reports
        - history
      type: object
    TimesheetEvent:
      additionalProperties: false
      properties:
        actorId:
          format: uuid
          type: string
        approvedMin:
          format: int64
          type: integer
        at:
          format: date-time
          type: string
        id:
          format: int64
          type: integer
        kind:
          enum:
            - submitted
            - approved
            - rejected
            - changed
          type: string
        reason:
          type: string
      required:
        - id
        - kind
        - reason
        - actorId
        - at
      type: object
    TimesheetReference:
      additionalProperties: false
      properties:
        memberId:
          format: uuid
          type: string
        recordedMin:
          format: int64
          type: integer
        weekStart:
          format: date
          type: string
      required:
        - memberId
        - weekStart
        - recordedMin
      type: object
    TimesheetRejectionInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    UnapprovedWeek:
      additionalProperties: false
      properties:
        displayName:
          type: string
        hasEarlierApproval:
          description: The figure of the earlier approval is counted. Otherwise nothing is.
          type: boolean
        memberId:
          format: uuid
          type: string
        weekStart:
          format: date
          type: string
      required:
        - memberId
        - displayName
        - weekStart
        - hasEarlierApproval
      type: object
    UnreadNotifications:
      additionalProperties: false
      properties:
        count:
          description: At most 100.
          format: int64
          type: integer
      required:
        - count
      type: object
    UnreadThreads:
      additionalProperties: false
      properties:
        count:
          description: Threads with an unread message; at most 100.
          format: int64
          type: integer
      required:
        - count
      type: object
    Update:
      additionalProperties: false
      properties:
        ackCount:
          format: int64
          type: integer
        allowsReply:
          type: boolean
        body:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        createdAt:
          format: date-time
          type: string
        id:
          format: uuid
          type: string
        readCount:
          format: int64
          type: integer
        recipientCount:
          format: int64
          type: integer
        remindedAt:
          format: date-time
          type: string
        replyCount:
          format: int64
          type: integer
        requiresAck:
          type: boolean
        senderId:
          format: uuid
          type: string
        targetAreaIds:
          items:
            format: uuid
            type: string
          type: array
        targetRoles:
          items:
            enum:
              - worker
              - supervisor
              - sales
              - admin
            type: string
          type: array
        title:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        withdrawalReason:
          type: string
        withdrawnAt:
          format: date-time
          type: string
      required:
        - id
        - senderId
        - title
        - body
        - targetRoles
        - targetAreaIds
        - requiresAck
        - allowsReply
        - createdAt
        - recipientCount
        - readCount
        - ackCount
        - replyCount
      type: object
    UpdateActivityTypeInput:
      additionalProperties: false
      properties:
        iconName:
          maxLength: 40
          minLength: 1
          type: string
        isArchived:
          type: boolean
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        safetyItemIds:
          items:
            format: uuid
            type: string
          maxItems: 20
          type: array
        unit:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - isArchived
        - name
        - iconName
        - safetyItemIds
      type: object
    UpdateAreaInput:
      additionalProperties: false
      properties:
        isArchived:
          type: boolean
        name:
          maxLength: 80
          type: string
      required:
        - name
        - isArchived
      type: object
    UpdateAssignmentInput:
      additionalProperties: false
      properties:
        activityTypeId:
          format: uuid
          type: string
        baseRevision:
          format: int64
          type: integer
        batchId:
          format: uuid
          type: string
        crewId:
          format: uuid
          type: string
        durationMin:
          format: int64
          maximum: 1440
          minimum: 1
          type: integer
        locationId:
          format: uuid
          type: string
        memberIds:
          description: When empty, the members of crewId.
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
        note:
          maxLength: 2000
          type: string
        start:
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          type: string
        targetQty:
          format: double
          maximum: 100000000
          minimum: 0.01
          type: number
      required:
        - baseRevision
        - activityTypeId
        - memberIds
        - start
        - durationMin
      type: object
    UpdateBatchInput:
      additionalProperties: false
      properties:
        baseUpdatedAt:
          maxLength: 60
          type: string
        code:
          maxLength: 60
          type: string
        pottedOn:
          format: date
          type: string
        sownOn:
          format: date
          type: string
      required:
        - baseUpdatedAt
        - code
      type: object
    UpdateCommitmentInput:
      additionalProperties: false
      properties:
        customerName:
          maxLength: 120
          type: string
        qty:
          format: int64
          maximum: 100000000
          minimum: 1
          type: integer
        reference:
          maxLength: 60
          type: string
        type:
          enum:
            - commitment
            - reservation
            - order
          type: string
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - qty
        - customerName
        - week
        - type
      type: object
    UpdateCrewInput:
      additionalProperties: false
      properties:
        isArchived:
          type: boolean
        memberIds:
          items:
            format: uuid
            type: string
          maxItems: 200
          type: array
        name:
          maxLength: 80
          type: string
      required:
        - isArchived
        - name
        - memberIds
      type: object
    UpdateHolidayInput:
      additionalProperties: false
      properties:
        date:
          format: date
          type: string
        isArchived:
          type: boolean
        name:
          maxLength: 80
          type: string
      required:
        - date
        - name
        - isArchived
      type: object
    UpdateKnowledgeItemInput:
      additionalProperties: false
      properties:
        baseRevision:
          description: The revision that the editor showed.
          format: int64
          type: integer
        body:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
        changeNote:
          maxLength: 500
          type: string
        iconName:
          maxLength: 40
          type: string
        isNewVersion:
          description: True ends every acknowledgement; false is a correction or a translation.
          type: boolean
        isSafety:
          type: boolean
        photoKeys:
          items:
            type: string
          maxItems: 10
          type: array
        title:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - baseRevision
        - isNewVersion
        - title
        - body
        - isSafety
      type: object
    UpdateLeaveTypeInput:
      additionalProperties: false
      properties:
        iconName:
          maxLength: 40
          type: string
        isArchived:
          type: boolean
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - name
        - iconName
        - isArchived
      type: object
    UpdateLocationInput:
      additionalProperties: false
      properties:
        areaId:
          format: uuid
          type: string
        code:
          maxLength: 60
          type: string
        isArchived:
          type: boolean
        name:
          maxLength: 120
          type: string
      required:
        - areaId
        - code
        - name
      type: object
    UpdateProductInput:
      additionalProperties: false
      properties:
        botanicalName:
          maxLength: 120
          type: string
        iconName:
          maxLength: 40
          type: string
        isArchived:
          type: boolean
        name:
          maxLength: 120
          type: string
        size:
          maxLength: 40
          type: string
        sku:
          maxLength: 60
          type: string
        unitsPerTray:
          format: int64
          maximum: 10000
          minimum: 1
          type: integer
      required:
        - name
      type: object
    UpdateReceipt:
      additionalProperties: false
      properties:
        ackAt:
          format: date-time
          type: string
        displayName:
          description: The member's name when the update was sent.
          type: string
        memberId:
          format: uuid
          type: string
        readAt:
          format: date-time
          type: string
        repliedAt:
          format: date-time
          type: string
        reply:
          type: string
        updateId:
          format: uuid
          type: string
      required:
        - updateId
        - memberId
        - displayName
      type: object
    UpdateReplyInput:
      additionalProperties: false
      properties:
        reply:
          maxLength: 2000
          type: string
      required:
        - reply
      type: object
    UpdateSiteInput:
      additionalProperties: false
      properties:
        areaId:
          format: uuid
          type: string
        isArchived:
          type: boolean
        name:
          maxLength: 80
          type: string
      required:
        - areaId
        - name
        - isArchived
      type: object
    UpdateTermInput:
      additionalProperties: false
      properties:
        index:
          description: The new index in its list, which counts archived terms too.
          format: int64
          minimum: 0
          type: integer
        isArchived:
          type: boolean
        name:
          additionalProperties: false
          properties:
            en:
              type: string
            es:
              type: string
            nl:
              type: string
            pl:
              type: string
            ro:
              type: string
            uk:
              type: string
          type: object
      required:
        - name
      type: object
    UpdateWithdrawalInput:
      additionalProperties: false
      properties:
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    VoidActivityEntryInput:
      additionalProperties: false
      properties:
        includesCrew:
          description: Also voids the entries that were logged together with this one.
          type: boolean
        reason:
          maxLength: 500
          type: string
      required:
        - reason
      type: object
    WeekAvailability:
      additionalProperties: false
      properties:
        available:
          format: int64
          type: integer
        forecast:
          format: int64
          type: integer
        ordered:
          format: int64
          type: integer
        otherWeekDemand:
          format: int64
          minimum: 0
          type: integer
        physical:
          format: int64
          type: integer
        reserved:
          format: int64
          type: integer
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - week
        - forecast
        - physical
        - reserved
        - ordered
        - otherWeekDemand
        - available
      type: object
    WeekRange:
      additionalProperties: false
      properties:
        fromWeek:
          pattern: ^2\d{3}-W\d{2}$
          type: string
        toWeek:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - fromWeek
        - toWeek
      type: object
    WeeklyStockChange:
      additionalProperties: false
      properties:
        delta:
          format: int64
          type: integer
        week:
          pattern: ^2\d{3}-W\d{2}$
          type: string
      required:
        - week
        - delta
      type: object
  securitySchemes:
    bearer:
      bearerFormat: JWT
      scheme: bearer
      type: http
info:
  title: Growbench API
  version: "1"
openapi: 3.1.0
paths:
  /accounts:
    post:
      operationId: createAccount
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateAccountInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionToken"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      x-permission: public
  /acknowledgements:
    get:
      operationId: listAcknowledgements
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Acknowledgement"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Acknowledgements
      x-permission: knowledge.read
    post:
      operationId: acknowledgeItem
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcknowledgementInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Acknowledgement"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Acknowledgements
        - Onboarding
        - Plans
      x-permission: knowledge.read
  /activity-entries:
    get:
      operationId: listActivityEntries
      parameters:
        - description: team is every member whom the caller supervises.
          explode: false
          in: query
          name: scope
          schema:
            default: own
            description: team is every member whom the caller supervises.
            enum:
              - own
              - team
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageActivityEntryDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Activities
      x-permission: planning.record
    post:
      operationId: createActivityEntry
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateActivityEntryInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/ActivityEntryDetail"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Activities
        - Assignments
        - Reports
      x-permission: planning.record
  /activity-entries/{entryId}/void:
    post:
      operationId: voidActivityEntry
      parameters:
        - in: path
          name: entryId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VoidActivityEntryInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Activities
        - Assignments
        - Reports
      x-permission: planning.record
  /activity-types:
    get:
      operationId: listActivityTypes
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/ActivityType"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - ActivityTypes
      x-permission: planning.record
    post:
      operationId: createActivityType
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateActivityTypeInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivityType"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - ActivityTypes
      x-permission: planning.administer
  /activity-types/{activityTypeId}:
    put:
      operationId: updateActivityType
      parameters:
        - in: path
          name: activityTypeId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateActivityTypeInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ActivityType"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - ActivityTypes
      x-permission: planning.administer
  /areas:
    get:
      operationId: listAreas
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Area"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Areas
      x-permission: directory.read
    post:
      operationId: createArea
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateAreaInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Area"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Areas
      x-permission: organization.administer
  /areas/{areaId}:
    put:
      operationId: updateArea
      parameters:
        - in: path
          name: areaId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateAreaInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Area"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Areas
      x-permission: organization.administer
  /areas/{areaId}/plans:
    get:
      operationId: listPlans
      parameters:
        - in: path
          name: areaId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: from
          required: true
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: to
          required: true
          schema:
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Plan"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Plans
      x-permission: planning.manage
  /areas/{areaId}/plans/{date}:
    get:
      operationId: getDayPlan
      parameters:
        - in: path
          name: areaId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: date
          required: true
          schema:
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DayPlan"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Plans
        - ActivityTypes
        - Activities
        - Members
        - Leave
        - Knowledge
        - Locations
      x-permission: planning.manage
  /areas/{areaId}/plans/{date}/assignments:
    post:
      operationId: createAssignment
      parameters:
        - in: path
          name: areaId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: date
          required: true
          schema:
            format: date
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateAssignmentInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Assignment"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Plans
        - Assignments
        - Board
        - Timesheets
      x-permission: planning.manage
  /areas/{areaId}/plans/{date}/copy:
    post:
      operationId: copyPlan
      parameters:
        - in: path
          name: areaId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: date
          required: true
          schema:
            format: date
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CopyPlanInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Plans
        - Assignments
        - Board
        - Timesheets
      x-permission: planning.manage
  /areas/{areaId}/plans/{date}/discard:
    post:
      operationId: discardDraftPlan
      parameters:
        - in: path
          name: areaId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: date
          required: true
          schema:
            format: date
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PlanRevisionInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Plans
      x-permission: planning.manage
  /areas/{areaId}/plans/{date}/publication:
    post:
      operationId: publishPlan
      parameters:
        - in: path
          name: areaId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: date
          required: true
          schema:
            format: date
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PlanRevisionInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Plans
        - Assignments
        - Board
        - Timesheets
      x-permission: planning.manage
  /assignments:
    get:
      operationId: listTeamAssignments
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/AssignmentDetail"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Plans
      x-permission: planning.manage
  /assignments/{assignmentId}:
    put:
      operationId: updateAssignment
      parameters:
        - in: path
          name: assignmentId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateAssignmentInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Assignment"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Plans
        - Assignments
        - Board
        - Timesheets
      x-permission: planning.manage
  /assignments/{assignmentId}/cancellation:
    post:
      operationId: cancelAssignment
      parameters:
        - in: path
          name: assignmentId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CancelAssignmentInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Plan"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Plans
        - Assignments
        - Board
        - Timesheets
      x-permission: planning.manage
  /availability:
    get:
      operationId: listProductAvailability
      parameters:
        - explode: false
          in: query
          name: search
          schema:
            maxLength: 200
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageProductAvailability"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Batches
      x-permission: sales.manage
  /availability-list:
    post:
      operationId: buildAvailabilityList
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WeekRange"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AvailabilityList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: sales.manage
  /availability-list/xlsx:
    post:
      operationId: exportAvailabilityList
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WeekRange"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/File"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: sales.manage
  /availability/{productId}:
    get:
      operationId: getAvailability
      parameters:
        - in: path
          name: productId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: fromWeek
          required: true
          schema:
            pattern: ^2\d{3}-W\d{2}$
            type: string
        - explode: false
          in: query
          name: toWeek
          required: true
          schema:
            pattern: ^2\d{3}-W\d{2}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/WeekAvailability"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Batches
      x-permission: sales.manage
  /availability/{productId}/{week}:
    get:
      operationId: getAvailabilityBreakdown
      parameters:
        - in: path
          name: productId
          required: true
          schema:
            format: uuid
            type: string
        - in: path
          name: week
          required: true
          schema:
            pattern: ^2\d{3}-W\d{2}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AvailabilityBreakdown"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Batches
      x-permission: sales.manage
  /badges:
    post:
      operationId: issueBadges
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IssueBadgesInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Badge"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Badges
      x-permission: staff.manage
  /badges/{badgeId}/revocation:
    post:
      operationId: revokeBadge
      parameters:
        - in: path
          name: badgeId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RevokeBadgeInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Badge"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Badges
      x-permission: staff.manage
  /batch-events/{eventId}/reversal:
    post:
      operationId: reverseBatchEvent
      parameters:
        - in: path
          name: eventId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BatchReversalInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BatchEventResult"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Batches
        - Availability
        - Commitments
        - Reports
      x-permission: crop.manage
  /batch-sync:
    get:
      operationId: syncBatches
      parameters:
        - description: The cursor of the previous response. Absent for a full sync.
          explode: false
          in: query
          name: cursor
          schema:
            description: The cursor of the previous response. Absent for a full sync.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 2000
            format: int64
            maximum: 2000
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BatchSyncPage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: crop.read
  /batches:
    get:
      operationId: searchBatches
      parameters:
        - description: Words that must all occur in searchText.
          explode: false
          in: query
          name: q
          schema:
            description: Words that must all occur in searchText.
            maxLength: 200
            type: string
        - description: An exact code, such as a scanned barcode.
          explode: false
          in: query
          name: code
          schema:
            description: An exact code, such as a scanned barcode.
            maxLength: 200
            type: string
        - explode: false
          in: query
          name: productId
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: locationId
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: stage
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: sownFrom
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: sownTo
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: status
          schema:
            default: active
            enum:
              - active
              - empty
              - all
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageBatchSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Batches
      x-permission: crop.read
    post:
      operationId: createBatch
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateBatchInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Batch"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Batches
        - Availability
        - Commitments
        - Reports
      x-permission: crop.manage
  /batches/{batchId}:
    get:
      operationId: getBatch
      parameters:
        - in: path
          name: batchId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BatchDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Batches
      x-permission: crop.read
    put:
      operationId: updateBatch
      parameters:
        - in: path
          name: batchId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateBatchInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Batch"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Batches
        - Availability
        - Commitments
        - Reports
      x-permission: crop.manage
  /batches/{batchId}/changes:
    get:
      operationId: getBatchChanges
      parameters:
        - in: path
          name: batchId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: baseUpdatedAt
          schema:
            maxLength: 60
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BatchChanges"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Batches
      x-permission: crop.record
  /batches/{batchId}/events:
    get:
      operationId: listBatchEvents
      parameters:
        - in: path
          name: batchId
          required: true
          schema:
            format: uuid
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageBatchEvent"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Batches
      x-permission: crop.read
    post:
      operationId: recordBatchEvent
      parameters:
        - in: path
          name: batchId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BatchEventInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BatchEventResult"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Batches
        - Availability
        - Commitments
        - Reports
      x-permission: crop.record
  /batches/{batchId}/labour:
    get:
      operationId: getBatchLabour
      parameters:
        - in: path
          name: batchId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BatchLabour"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Reports
        - Activities
        - Batches
      x-permission: crop.manage
  /board:
    get:
      operationId: getBoard
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OnSiteBoard"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Board
        - Members
        - Approvals
        - Leave
        - Plans
        - Activities
        - ReviewLists
      x-permission: time.manage
  /briefings:
    post:
      operationId: recordBriefing
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BriefingInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Acknowledgement"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Acknowledgements
        - Onboarding
        - Plans
      x-permission: staff.manage
  /clock:
    get:
      operationId: getClockState
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClockState"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Clock
      x-permission: time.record
  /clock-events:
    post:
      operationId: recordClockEvent
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClockEventInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClockEvent"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Clock
        - Board
        - Timesheets
      x-permission: time.record
  /clock-events/{eventId}/resolution:
    post:
      operationId: resolveClockFlags
      parameters:
        - in: path
          name: eventId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClockEvent"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Clock
        - Board
        - Timesheets
        - Approvals
      x-permission: time.manage
  /commitments:
    get:
      operationId: listCommitments
      parameters:
        - description: Defaults to every status with customerName, and to open without.
          explode: false
          in: query
          name: status
          schema:
            description: Defaults to every status with customerName, and to open without.
            enum:
              - open
              - fulfilled
              - cancelled
            type: string
        - explode: false
          in: query
          name: type
          schema:
            enum:
              - commitment
              - reservation
              - order
            type: string
        - explode: false
          in: query
          name: productId
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: customerName
          schema:
            maxLength: 120
            type: string
        - explode: false
          in: query
          name: week
          schema:
            pattern: ^2\d{3}-W\d{2}$
            type: string
        - description: Only commitments with an unresolved shortage alert.
          explode: false
          in: query
          name: isShort
          schema:
            description: Only commitments with an unresolved shortage alert.
            type: boolean
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageCommitmentSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Commitments
      x-permission: sales.manage
    post:
      operationId: createCommitments
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateCommitmentsInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedCommitments"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Commitments
      x-permission: sales.manage
  /commitments/{commitmentId}:
    get:
      operationId: getCommitment
      parameters:
        - in: path
          name: commitmentId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CommitmentDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Commitments
        - Batches
      x-permission: sales.manage
    put:
      operationId: updateCommitment
      parameters:
        - in: path
          name: commitmentId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateCommitmentInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedCommitments"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Commitments
        - Batches
      x-permission: sales.manage
  /commitments/{commitmentId}/allocations:
    put:
      operationId: setAllocations
      parameters:
        - in: path
          name: commitmentId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AllocationsInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedCommitments"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Commitments
        - Batches
      x-permission: sales.manage
  /commitments/{commitmentId}/cancellation:
    post:
      operationId: cancelCommitment
      parameters:
        - in: path
          name: commitmentId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SalesReasonInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedCommitments"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Commitments
        - Batches
      x-permission: sales.manage
  /commitments/{commitmentId}/delivery:
    get:
      operationId: getDelivery
      parameters:
        - in: path
          name: commitmentId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Delivery"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Commitments
        - Batches
      x-permission: sales.manage
  /commitments/{commitmentId}/shortage-dismissal:
    post:
      operationId: dismissShortage
      parameters:
        - in: path
          name: commitmentId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedCommitments"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Commitments
      x-permission: sales.manage
  /crew-acknowledgements:
    get:
      operationId: listCrewAcknowledgements
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/CrewAcknowledgement"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Acknowledgements
        - Members
      x-permission: staff.manage
  /crews:
    get:
      operationId: listCrews
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Crew"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Crews
        - Members
      x-permission: planning.manage
    post:
      operationId: createCrew
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateCrewInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Crew"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Crews
      x-permission: planning.manage
  /crews/{crewId}:
    put:
      operationId: updateCrew
      parameters:
        - in: path
          name: crewId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateCrewInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Crew"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Crews
      x-permission: planning.manage
  /crop-terms:
    get:
      operationId: listCropTerms
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CropTerms"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - CropTerms
      x-permission: crop.read
    post:
      operationId: createCropTerm
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateTermInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CropTerms"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - CropTerms
      x-permission: crop.administer
  /crop-terms/{termId}:
    put:
      operationId: updateCropTerm
      parameters:
        - in: path
          name: termId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateTermInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CropTerms"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - CropTerms
      x-permission: crop.administer
  /customers:
    get:
      operationId: listCustomers
      parameters:
        - explode: false
          in: query
          name: search
          schema:
            maxLength: 200
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageCustomer"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Commitments
      x-permission: sales.manage
  /demand:
    get:
      operationId: listDemand
      parameters:
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageDemandRow"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Commitments
      x-permission: sales.manage
  /dispatches:
    post:
      operationId: createDispatch
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateDispatchInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dispatch"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Commitments
        - Batches
      x-permission: sales.manage
  /dispatches/{dispatchId}/reversal:
    post:
      operationId: reverseDispatch
      parameters:
        - in: path
          name: dispatchId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SalesReasonInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dispatch"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Commitments
        - Batches
      x-permission: sales.manage
  /exports:
    post:
      operationId: exportOrganization
      parameters:
        - explode: false
          in: query
          name: includesHistory
          schema:
            type: boolean
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/File"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: organization.administer
  /forecasts/{productId}:
    get:
      operationId: listForecasts
      parameters:
        - in: path
          name: productId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Forecast"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
      x-permission: sales.manage
    put:
      operationId: setForecasts
      parameters:
        - in: path
          name: productId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ForecastsInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Forecast"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
        - Commitments
      x-permission: sales.manage
  /holidays:
    get:
      operationId: listHolidays
      parameters:
        - explode: false
          in: query
          name: from
          required: true
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: to
          required: true
          schema:
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Holiday"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
      x-permission: leave.request
    post:
      operationId: createHoliday
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateHolidayInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Holiday"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
        - Timesheets
      x-permission: leave.administer
  /holidays/{holidayId}:
    put:
      operationId: updateHoliday
      parameters:
        - in: path
          name: holidayId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateHolidayInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Holiday"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
        - Timesheets
      x-permission: leave.administer
  /imports:
    post:
      operationId: runImport
      parameters:
        - explode: false
          in: query
          name: kind
          required: true
          schema:
            enum:
              - members
              - products
              - locations
              - batches
              - forecasts
              - commitments
            type: string
        - explode: false
          in: query
          name: encoding
          schema:
            enum:
              - utf-8
              - windows-1252
              - windows-1250
              - windows-1251
            type: string
        - explode: false
          in: query
          name: sheet
          schema:
            maxLength: 100
            type: string
        - description: The field of each column. Absent accepts the proposal.
          explode: false
          in: query
          name: columns
          schema:
            description: The field of each column. Absent accepts the proposal.
            items:
              type: string
            maxItems: 200
            type: array
        - description: Absent means day first, unless a date in the file can only be month first.
          explode: false
          in: query
          name: dateOrder
          schema:
            description: Absent means day first, unless a date in the file can only be month first.
            enum:
              - dayFirst
              - monthFirst
            type: string
        - description: Read 1.250 as one and a quarter.
          explode: false
          in: query
          name: readsDecimals
          schema:
            description: Read 1.250 as one and a quarter.
            type: boolean
        - description: The year of weeks that have none.
          explode: false
          in: query
          name: weekYear
          schema:
            description: The year of weeks that have none.
            format: int64
            maximum: 2199
            minimum: 2000
            type: integer
        - explode: false
          in: query
          name: defaultLocation
          schema:
            maxLength: 120
            type: string
        - description: Absent means this week, or none when the file has a column of ready weeks.
          explode: false
          in: query
          name: defaultReadyWeek
          schema:
            description: Absent means this week, or none when the file has a column of ready weeks.
            pattern: ^2\d{3}-W\d{2}$
            type: string
        - description: New batches without a ready week get none.
          explode: false
          in: query
          name: clearsReadyWeek
          schema:
            description: New batches without a ready week get none.
            type: boolean
        - description: What new batches do to forecasts. Absent means reduce, unless the workbook has a sheet of forecasts.
          explode: false
          in: query
          name: forecasts
          schema:
            description: What new batches do to forecasts. Absent means reduce, unless the workbook has a sheet of forecasts.
            enum:
              - reduce
              - keep
            type: string
        - explode: false
          in: query
          name: skipsRefusedRows
          schema:
            type: boolean
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                filename:
                  contentMediaType: application/octet-stream
                  description: filename of the file being uploaded
                  format: binary
                  type: string
                name:
                  description: general purpose name for multipart form value
                  type: string
              type: object
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Members
        - Areas
        - Products
        - Locations
        - CropTerms
        - Batches
        - Availability
        - Commitments
      x-permission: organization.administer
  /imports/preview:
    post:
      operationId: previewImport
      parameters:
        - explode: false
          in: query
          name: kind
          required: true
          schema:
            enum:
              - members
              - products
              - locations
              - batches
              - forecasts
              - commitments
            type: string
        - explode: false
          in: query
          name: encoding
          schema:
            enum:
              - utf-8
              - windows-1252
              - windows-1250
              - windows-1251
            type: string
        - explode: false
          in: query
          name: sheet
          schema:
            maxLength: 100
            type: string
        - description: The field of each column. Absent accepts the proposal.
          explode: false
          in: query
          name: columns
          schema:
            description: The field of each column. Absent accepts the proposal.
            items:
              type: string
            maxItems: 200
            type: array
        - description: Absent means day first, unless a date in the file can only be month first.
          explode: false
          in: query
          name: dateOrder
          schema:
            description: Absent means day first, unless a date in the file can only be month first.
            enum:
              - dayFirst
              - monthFirst
            type: string
        - description: Read 1.250 as one and a quarter.
          explode: false
          in: query
          name: readsDecimals
          schema:
            description: Read 1.250 as one and a quarter.
            type: boolean
        - description: The year of weeks that have none.
          explode: false
          in: query
          name: weekYear
          schema:
            description: The year of weeks that have none.
            format: int64
            maximum: 2199
            minimum: 2000
            type: integer
        - explode: false
          in: query
          name: defaultLocation
          schema:
            maxLength: 120
            type: string
        - description: Absent means this week, or none when the file has a column of ready weeks.
          explode: false
          in: query
          name: defaultReadyWeek
          schema:
            description: Absent means this week, or none when the file has a column of ready weeks.
            pattern: ^2\d{3}-W\d{2}$
            type: string
        - description: New batches without a ready week get none.
          explode: false
          in: query
          name: clearsReadyWeek
          schema:
            description: New batches without a ready week get none.
            type: boolean
        - description: What new batches do to forecasts. Absent means reduce, unless the workbook has a sheet of forecasts.
          explode: false
          in: query
          name: forecasts
          schema:
            description: What new batches do to forecasts. Absent means reduce, unless the workbook has a sheet of forecasts.
            enum:
              - reduce
              - keep
            type: string
        - explode: false
          in: query
          name: skipsRefusedRows
          schema:
            type: boolean
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                filename:
                  contentMediaType: application/octet-stream
                  description: filename of the file being uploaded
                  format: binary
                  type: string
                name:
                  description: general purpose name for multipart form value
                  type: string
              type: object
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: organization.administer
  /imports/template:
    post:
      operationId: buildImportTemplate
      parameters:
        - explode: false
          in: query
          name: kind
          required: true
          schema:
            enum:
              - members
              - products
              - locations
              - batches
              - forecasts
              - commitments
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/File"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: organization.administer
  /invitations:
    post:
      operationId: inviteMembers
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BulkInvitationInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Invitation"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Members
      x-permission: organization.administer
  /invitations/preview:
    post:
      operationId: previewInvitation
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationCode"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationPreview"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      x-permission: public
  /knowledge-items:
    get:
      operationId: listKnowledgeItems
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/KnowledgeItem"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Knowledge
      x-permission: knowledge.read
    post:
      operationId: createKnowledgeItem
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateKnowledgeItemInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KnowledgeItem"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Knowledge
      x-permission: knowledge.administer
  /knowledge-items/{itemId}:
    put:
      operationId: updateKnowledgeItem
      parameters:
        - in: path
          name: itemId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateKnowledgeItemInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KnowledgeItem"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Knowledge
        - Onboarding
      x-permission: knowledge.administer
  /knowledge-items/{itemId}/acknowledgements:
    get:
      operationId: listItemAcknowledgements
      parameters:
        - in: path
          name: itemId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Acknowledgement"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Acknowledgements
      x-permission: knowledge.administer
  /knowledge-items/{itemId}/archival:
    post:
      operationId: archiveKnowledgeItem
      parameters:
        - in: path
          name: itemId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/KnowledgeArchivalInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KnowledgeItem"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Knowledge
        - Onboarding
      x-permission: knowledge.administer
  /knowledge-items/{itemId}/restoration:
    post:
      operationId: restoreKnowledgeItem
      parameters:
        - in: path
          name: itemId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/KnowledgeItem"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Knowledge
        - Onboarding
      x-permission: knowledge.administer
  /knowledge-items/{itemId}/revisions:
    get:
      operationId: listKnowledgeRevisions
      parameters:
        - in: path
          name: itemId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/KnowledgeRevision"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Knowledge
      x-permission: knowledge.administer
  /leave-adjustments:
    post:
      operationId: adjustLeaveBalances
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaveAdjustmentInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveAdjustmentResult"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
        - Timesheets
      x-permission: leave.administer
  /leave-approvals:
    get:
      operationId: listLeaveApprovals
      parameters:
        - explode: false
          in: query
          name: status
          schema:
            default: pending
            enum:
              - pending
              - approved
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageLeaveRequestSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
      x-permission: leave.manage
  /leave-approvals/count:
    get:
      operationId: getPendingLeaveCount
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PendingLeaveCount"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
      x-permission: leave.manage
  /leave-balances:
    get:
      operationId: listLeaveBalances
      parameters:
        - description: A member whom the caller supervises. Defaults to the caller.
          explode: false
          in: query
          name: memberId
          schema:
            description: A member whom the caller supervises. Defaults to the caller.
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/LeaveBalanceSummary"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
      x-permission: leave.request
  /leave-ledger/{entryId}/reversal:
    post:
      operationId: reverseLeaveAdjustment
      parameters:
        - in: path
          name: entryId
          required: true
          schema:
            format: int64
            type: integer
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaveReversalInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
        - Timesheets
      x-permission: leave.administer
  /leave-quote:
    get:
      operationId: getLeaveQuote
      parameters:
        - description: A member whom the caller supervises. Defaults to the caller.
          explode: false
          in: query
          name: memberId
          schema:
            description: A member whom the caller supervises. Defaults to the caller.
            format: uuid
            type: string
        - explode: false
          in: query
          name: leaveTypeId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: from
          required: true
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: to
          required: true
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: partDayMin
          schema:
            format: int64
            maximum: 1440
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveQuote"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
      x-permission: leave.request
  /leave-requests:
    get:
      operationId: listLeaveRequests
      parameters:
        - description: A member whom the caller supervises. Defaults to the caller.
          explode: false
          in: query
          name: memberId
          schema:
            description: A member whom the caller supervises. Defaults to the caller.
            format: uuid
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageLeaveRequestSummary"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
      x-permission: leave.request
    post:
      operationId: requestLeave
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaveRequestInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequest"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
        - Approvals
        - Board
        - Plans
        - Timesheets
      x-permission: leave.request
  /leave-requests/{requestId}:
    get:
      operationId: getLeaveRequest
      parameters:
        - in: path
          name: requestId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequestDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
      x-permission: leave.request
  /leave-requests/{requestId}/approval:
    post:
      operationId: approveLeaveRequest
      parameters:
        - in: path
          name: requestId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequest"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
        - Approvals
        - Board
        - Plans
        - Timesheets
      x-permission: leave.manage
  /leave-requests/{requestId}/cancellation:
    post:
      operationId: cancelLeaveRequest
      parameters:
        - in: path
          name: requestId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaveReasonInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequest"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
        - Approvals
        - Board
        - Plans
        - Timesheets
      x-permission: leave.request
  /leave-requests/{requestId}/rejection:
    post:
      operationId: rejectLeaveRequest
      parameters:
        - in: path
          name: requestId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaveReasonInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequest"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
        - Approvals
        - Board
        - Plans
        - Timesheets
      x-permission: leave.manage
  /leave-types:
    get:
      operationId: listLeaveTypes
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/LeaveType"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - LeaveTypes
      x-permission: leave.request
    post:
      operationId: createLeaveType
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateLeaveTypeInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveType"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - LeaveTypes
        - Leave
      x-permission: leave.administer
  /leave-types/{leaveTypeId}:
    put:
      operationId: updateLeaveType
      parameters:
        - in: path
          name: leaveTypeId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateLeaveTypeInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveType"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - LeaveTypes
        - Leave
      x-permission: leave.administer
  /leave-types/{leaveTypeId}/balances:
    get:
      operationId: listMemberLeaveBalances
      parameters:
        - in: path
          name: leaveTypeId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/LeaveBalance"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
      x-permission: leave.administer
  /leave-types/{leaveTypeId}/ledger:
    get:
      operationId: listLeaveLedger
      parameters:
        - in: path
          name: leaveTypeId
          required: true
          schema:
            format: uuid
            type: string
        - description: A member whom the caller supervises. Defaults to the caller.
          explode: false
          in: query
          name: memberId
          schema:
            description: A member whom the caller supervises. Defaults to the caller.
            format: uuid
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageLeaveLedgerItem"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
      x-permission: leave.request
  /locations:
    get:
      operationId: listLocations
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Location"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Locations
      x-permission: crop.read
    post:
      operationId: createLocation
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateLocationInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Location"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Locations
      x-permission: crop.manage
  /locations/{locationId}:
    put:
      operationId: updateLocation
      parameters:
        - in: path
          name: locationId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateLocationInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Location"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Locations
        - Batches
      x-permission: crop.manage
  /locations/{locationId}/entry-restrictions:
    post:
      operationId: restrictEntry
      parameters:
        - in: path
          name: locationId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EntryRestrictionInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Location"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Locations
      x-permission: crop.record
  /me:
    get:
      operationId: getProfile
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Profile"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Profile
      x-permission: profile.use
  /me/activity-entries:
    get:
      operationId: listRecentActivityEntries
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/ActivityEntryDetail"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Activities
      x-permission: planning.record
  /me/email:
    put:
      operationId: changeEmail
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChangeEmailInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Profile
      x-permission: signed-in
  /me/language:
    put:
      operationId: setLanguage
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LanguageInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Profile
      x-permission: profile.use
  /me/memberships:
    get:
      operationId: listMemberships
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MembershipList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Profile
      x-permission: signed-in
    post:
      operationId: acceptInvitation
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationCode"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionToken"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: signed-in
  /me/organization:
    post:
      operationId: selectOrganization
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OrganizationSelection"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionToken"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: signed-in
  /me/password:
    put:
      operationId: changePassword
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChangePasswordInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: signed-in
  /me/schedule:
    get:
      operationId: getSchedule
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberSchedule"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Assignments
      x-permission: planning.record
  /me/schedule/seen:
    post:
      operationId: markPlanChangesSeen
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SeenPlanChangesInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Assignments
      x-permission: planning.record
  /me/session:
    delete:
      operationId: signOut
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: signed-in
  /media:
    post:
      description: Stores a JPEG, PNG or WebP image of at most 10 MB and 50 megapixels. The clientId becomes its key.
      operationId: uploadPhoto
      requestBody:
        content:
          multipart/form-data:
            schema:
              properties:
                clientId:
                  format: uuid
                  type: string
                file:
                  contentMediaType: application/octet-stream
                  format: binary
                  type: string
                scope:
                  enum:
                    - crop
                    - knowledge
                  type: string
              required:
                - clientId
                - scope
                - file
              type: object
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Photo"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: profile.use
  /media/{key}:
    get:
      operationId: downloadPhoto
      parameters:
        - in: path
          name: key
          required: true
          schema:
            format: uuid
            type: string
        - in: query
          name: size
          schema:
            enum:
              - full
              - thumbnail
            type: string
      responses:
        "200":
          content:
            image/*:
              schema:
                contentMediaType: application/octet-stream
                format: binary
                type: string
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: profile.use
  /members:
    get:
      operationId: listColleagues
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Colleague"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Members
      x-permission: directory.read
    post:
      operationId: createMember
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateMemberInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Members
      x-permission: organization.administer
  /members/{memberId}:
    get:
      operationId: getMember
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Members
      x-permission: organization.administer
    put:
      operationId: updateMember
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MemberInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Members
        - Profile
      x-permission: organization.administer
  /members/{memberId}/clock-corrections:
    post:
      operationId: correctClockEvents
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClockCorrectionInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClockCorrection"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Clock
        - Board
        - Timesheets
        - Approvals
      x-permission: time.manage
  /members/{memberId}/clock-events:
    post:
      operationId: recordCrewClockEvent
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CrewClockEventInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ClockEvent"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Clock
        - Board
        - Timesheets
      x-permission: time.manage
  /members/{memberId}/deactivation:
    post:
      operationId: deactivateMember
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DeactivationInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Members
      x-permission: organization.administer
  /members/{memberId}/invitation:
    post:
      operationId: inviteMember
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Invitation"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Members
      x-permission: organization.administer
  /members/{memberId}/leave:
    post:
      operationId: recordLeave
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LeaveRequestInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/LeaveRequest"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Leave
        - Approvals
        - Board
        - Plans
        - Timesheets
      x-permission: leave.manage
  /members/{memberId}/reactivation:
    post:
      operationId: reactivateMember
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReactivationInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Members
      x-permission: organization.administer
  /members/{memberId}/timesheets:
    get:
      operationId: listTimesheets
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageTimesheet"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Timesheets
      x-permission: time.record
  /members/{memberId}/timesheets/{weekStart}:
    get:
      operationId: getTimesheet
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
        - description: Any date of the week.
          in: path
          name: weekStart
          required: true
          schema:
            description: Any date of the week.
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimesheetDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Timesheets
      x-permission: time.record
  /members/{memberId}/timesheets/{weekStart}/approval:
    post:
      operationId: approveTimesheet
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
        - description: Any date of the week.
          in: path
          name: weekStart
          required: true
          schema:
            description: Any date of the week.
            format: date
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TimesheetApprovalInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Timesheets
        - Approvals
        - Board
        - Leave
        - Payroll
      x-permission: time.manage
  /members/{memberId}/timesheets/{weekStart}/rejection:
    post:
      operationId: rejectTimesheet
      parameters:
        - in: path
          name: memberId
          required: true
          schema:
            format: uuid
            type: string
        - description: Any date of the week.
          in: path
          name: weekStart
          required: true
          schema:
            description: Any date of the week.
            format: date
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TimesheetRejectionInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Timesheets
        - Approvals
        - Board
        - Leave
        - Payroll
      x-permission: time.manage
  /notifications:
    get:
      operationId: listNotifications
      parameters:
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageNotification"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Inbox
      x-permission: inbox.use
  /notifications/read:
    post:
      operationId: markNotificationsRead
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReadNotificationsInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Inbox
      x-permission: inbox.use
  /notifications/unread:
    get:
      operationId: countUnreadNotifications
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnreadNotifications"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Inbox
      x-permission: inbox.use
  /oauth/authorize:
    get:
      description: OAuth 2.0 authorization endpoint. Requires response_type=code, an allowed redirect_uri and an S256 code_challenge; ui_locales selects the language.
      operationId: showSignInPage
      responses:
        "200":
          description: The HTML sign-in page.
      x-permission: public
  /oauth/token:
    post:
      description: OAuth 2.0 token endpoint. Takes the form fields grant_type=authorization_code, code, code_verifier and redirect_uri.
      operationId: exchangeAuthorizationCode
      responses:
        "200":
          description: JSON with access_token.
        "400":
          description: JSON with an OAuth error code.
      x-permission: public
  /onboarding/items:
    get:
      operationId: listOnboardingItems
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/OnboardingItem"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Onboarding
      x-permission: knowledge.read
    put:
      operationId: replaceOnboardingItems
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/OnboardingInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/OnboardingItem"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Onboarding
      x-permission: knowledge.administer
  /onboarding/items/{itemId}/completion:
    post:
      operationId: completeOnboardingItem
      parameters:
        - in: path
          name: itemId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/OnboardingItem"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Onboarding
      x-permission: knowledge.read
  /onboarding/starters:
    get:
      operationId: listStarterProgress
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/StarterProgress"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Onboarding
        - Members
      x-permission: knowledge.administer
  /open-update-count:
    get:
      operationId: countOpenUpdates
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OpenUpdateCount"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Updates
      x-permission: inbox.use
  /organization:
    put:
      operationId: updateOrganization
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SettingsInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Organization"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Profile
      x-permission: organization.administer
  /organization/setup:
    get:
      operationId: getSetupProgress
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SetupProgress"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Areas
        - Sites
        - Members
        - Batches
        - Leave
        - Knowledge
      x-permission: organization.administer
  /payroll/exports:
    post:
      operationId: exportPayroll
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayrollExportInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/File"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: time.administer
  /payroll/periods:
    get:
      operationId: listPayrollPeriods
      parameters:
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PagePayrollPeriod"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Payroll
      x-permission: time.administer
    post:
      operationId: markPayrollPaid
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayrollPaymentInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayrollPeriod"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Payroll
        - Profile
      x-permission: time.administer
  /payroll/periods/{periodId}/void:
    post:
      operationId: voidPayrollPeriod
      parameters:
        - in: path
          name: periodId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PayrollVoidInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayrollPeriod"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Payroll
        - Profile
      x-permission: time.administer
  /payroll/statement:
    get:
      operationId: getPayrollStatement
      parameters:
        - explode: false
          in: query
          name: from
          required: true
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: to
          required: true
          schema:
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PayrollStatement"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Payroll
        - Timesheets
      x-permission: time.administer
  /products:
    get:
      operationId: listProducts
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Product"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Products
      x-permission: crop.read
    post:
      operationId: createProduct
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateProductInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Products
      x-permission: products.manage
  /products/{productId}:
    put:
      operationId: updateProduct
      parameters:
        - in: path
          name: productId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateProductInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Product"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Products
        - Batches
      x-permission: products.manage
  /products/{productId}/batch-forecast:
    get:
      operationId: getBatchForecast
      parameters:
        - in: path
          name: productId
          required: true
          schema:
            format: uuid
            type: string
        - explode: false
          in: query
          name: week
          required: true
          schema:
            pattern: ^2\d{3}-W\d{2}$
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BatchForecast"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Availability
      x-permission: crop.record
  /reports/output:
    get:
      operationId: getOutputReport
      parameters:
        - explode: false
          in: query
          name: from
          required: true
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: to
          required: true
          schema:
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/ActivityOutput"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Reports
        - Activities
        - Batches
      x-permission: planning.manage
  /reports/stock:
    get:
      operationId: getStockReport
      parameters:
        - explode: false
          in: query
          name: date
          required: true
          schema:
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StockReport"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Reports
        - Batches
      x-permission: crop.manage
  /reports/stock-changes:
    get:
      operationId: getStockChangeReport
      parameters:
        - explode: false
          in: query
          name: from
          required: true
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: to
          required: true
          schema:
            format: date
            type: string
        - explode: false
          in: query
          name: kind
          required: true
          schema:
            enum:
              - loss
              - adjust
            type: string
        - explode: false
          in: query
          name: groupBy
          required: true
          schema:
            enum:
              - reason
              - product
              - location
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StockChangeReport"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Reports
        - Batches
      x-permission: crop.manage
  /reports/stock/xlsx:
    post:
      operationId: exportStockReport
      parameters:
        - explode: false
          in: query
          name: date
          required: true
          schema:
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/File"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      x-permission: crop.manage
  /review-lists:
    get:
      operationId: listReviewLists
      parameters:
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
        - description: Lists the completed and cancelled lists, latest first, instead of the open ones by due date.
          explode: false
          in: query
          name: isClosed
          schema:
            description: Lists the completed and cancelled lists, latest first, instead of the open ones by due date.
            type: boolean
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageReviewList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - ReviewLists
        - ReviewProgress
      x-permission: crop.read
    post:
      operationId: createReviewList
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateReviewListInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReviewList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - ReviewLists
        - Board
      x-permission: crop.manage
  /review-lists/{reviewListId}:
    get:
      operationId: getReviewList
      parameters:
        - in: path
          name: reviewListId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReviewListDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - ReviewLists
      x-permission: crop.read
  /review-lists/{reviewListId}/cancellation:
    post:
      operationId: cancelReviewList
      parameters:
        - in: path
          name: reviewListId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CancelReviewListInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReviewList"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - ReviewLists
        - Board
      x-permission: crop.manage
  /review-lists/{reviewListId}/marks:
    post:
      operationId: markReviewItem
      parameters:
        - in: path
          name: reviewListId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReviewMarkInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReviewItem"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - ReviewProgress
      x-permission: crop.record
  /roster:
    get:
      operationId: getRoster
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Roster"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Board
        - Members
        - Badges
        - Crews
      x-permission: staff.manage
  /sent-updates:
    get:
      operationId: listSentUpdates
      parameters:
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageUpdate"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - SentUpdates
      x-permission: updates.send
    post:
      operationId: sendUpdate
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SendUpdateInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Update"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - SentUpdates
      x-permission: updates.send
  /sent-updates/{updateId}:
    get:
      operationId: getSentUpdate
      parameters:
        - in: path
          name: updateId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Update"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - SentUpdates
      x-permission: updates.send
  /sent-updates/{updateId}/receipts:
    get:
      operationId: listUpdateReceipts
      parameters:
        - in: path
          name: updateId
          required: true
          schema:
            format: uuid
            type: string
        - description: Done means acknowledged where that is required, and read otherwise.
          explode: false
          in: query
          name: status
          required: true
          schema:
            description: Done means acknowledged where that is required, and read otherwise.
            enum:
              - missing
              - done
              - replied
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageUpdateReceipt"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - SentUpdates
      x-permission: updates.send
  /sent-updates/{updateId}/reminder:
    post:
      operationId: sendUpdateReminder
      parameters:
        - in: path
          name: updateId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Update"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - SentUpdates
      x-permission: updates.send
  /sent-updates/{updateId}/withdrawal:
    post:
      operationId: withdrawUpdate
      parameters:
        - in: path
          name: updateId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateWithdrawalInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Update"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - SentUpdates
        - Updates
      x-permission: updates.send
  /sites:
    get:
      operationId: listSites
      responses:
        "200":
          content:
            application/json:
              schema:
                items:
                  $ref: "#/components/schemas/Site"
                type: array
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Sites
      x-permission: time.record
    post:
      operationId: createSite
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateSiteInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Site"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Sites
      x-permission: time.administer
  /sites/{siteId}:
    put:
      operationId: updateSite
      parameters:
        - in: path
          name: siteId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateSiteInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Site"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Sites
      x-permission: time.administer
  /sites/{siteId}/poster:
    get:
      operationId: getSitePoster
      parameters:
        - in: path
          name: siteId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SitePoster"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Sites
      x-permission: time.administer
  /sites/{siteId}/rotations:
    post:
      operationId: rotateSiteCode
      parameters:
        - in: path
          name: siteId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RotateSiteCodeInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SitePoster"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Sites
      x-permission: time.administer
  /threads:
    get:
      operationId: listThreads
      parameters:
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageThreadPreview"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Threads
      x-permission: crop.read
  /threads/unread:
    get:
      operationId: countUnreadThreads
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnreadThreads"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Threads
      x-permission: crop.read
  /threads/{contextType}/{contextId}:
    get:
      operationId: getThread
      parameters:
        - in: path
          name: contextType
          required: true
          schema:
            enum:
              - batch
              - location
            type: string
        - in: path
          name: contextId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThreadDetail"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Threads
      x-permission: crop.read
  /threads/{contextType}/{contextId}/messages:
    get:
      operationId: listThreadMessages
      parameters:
        - in: path
          name: contextType
          required: true
          schema:
            enum:
              - batch
              - location
            type: string
        - in: path
          name: contextId
          required: true
          schema:
            format: uuid
            type: string
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageThreadMessage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - ThreadMessages
      x-permission: crop.read
    post:
      operationId: postThreadMessage
      parameters:
        - in: path
          name: contextType
          required: true
          schema:
            enum:
              - batch
              - location
            type: string
        - in: path
          name: contextId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadMessageInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ThreadMessage"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Threads
        - ThreadMessages
      x-permission: crop.read
  /threads/{contextType}/{contextId}/participants:
    post:
      operationId: addThreadParticipants
      parameters:
        - in: path
          name: contextType
          required: true
          schema:
            enum:
              - batch
              - location
            type: string
        - in: path
          name: contextId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadParticipantsInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Threads
      x-permission: crop.read
  /threads/{contextType}/{contextId}/participants/me:
    delete:
      operationId: leaveThread
      parameters:
        - in: path
          name: contextType
          required: true
          schema:
            enum:
              - batch
              - location
            type: string
        - in: path
          name: contextId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Threads
      x-permission: crop.read
  /threads/{contextType}/{contextId}/read:
    post:
      operationId: markThreadRead
      parameters:
        - in: path
          name: contextType
          required: true
          schema:
            enum:
              - batch
              - location
            type: string
        - in: path
          name: contextId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ThreadReadInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Threads
      x-permission: crop.read
  /time-reports:
    post:
      operationId: createTimeReport
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TimeReportInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeReport"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Timesheets
      x-permission: time.record
  /time-reports/{reportId}/resolution:
    post:
      operationId: resolveTimeReport
      parameters:
        - in: path
          name: reportId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TimeReportResolutionInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TimeReport"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Timesheets
        - Approvals
        - Board
        - Leave
        - Payroll
      x-permission: time.manage
  /timesheet-approvals:
    get:
      operationId: listTimesheetApprovals
      parameters:
        - explode: false
          in: query
          name: isRejected
          schema:
            type: boolean
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageTimesheet"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Approvals
      x-permission: time.manage
    post:
      operationId: approveCleanTimesheets
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BulkApprovalInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BulkApproval"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Timesheets
        - Approvals
        - Board
        - Leave
        - Payroll
      x-permission: time.manage
  /timesheet-approvals/count:
    get:
      operationId: getPendingTimesheetCount
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PendingTimesheetCount"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Approvals
      x-permission: time.manage
  /timesheets/{weekStart}/submission:
    post:
      operationId: submitTimesheet
      parameters:
        - description: Any date of the week.
          in: path
          name: weekStart
          required: true
          schema:
            description: Any date of the week.
            format: date
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Empty"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Timesheets
      x-permission: time.record
  /updates:
    get:
      operationId: listReceivedUpdates
      parameters:
        - description: The nextCursor of the previous page.
          explode: false
          in: query
          name: cursor
          schema:
            description: The nextCursor of the previous page.
            maxLength: 2000
            type: string
        - explode: false
          in: query
          name: limit
          schema:
            default: 50
            format: int64
            maximum: 200
            minimum: 1
            type: integer
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PageReceivedUpdate"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Updates
      x-permission: inbox.use
  /updates/{updateId}:
    get:
      operationId: getReceivedUpdate
      parameters:
        - in: path
          name: updateId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReceivedUpdate"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Updates
      x-permission: inbox.use
  /updates/{updateId}/acknowledgement:
    post:
      operationId: acknowledgeUpdate
      parameters:
        - in: path
          name: updateId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReceivedUpdate"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Updates
      x-permission: inbox.use
  /updates/{updateId}/reading:
    post:
      operationId: markUpdateRead
      parameters:
        - in: path
          name: updateId
          required: true
          schema:
            format: uuid
            type: string
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReceivedUpdate"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Updates
      x-permission: inbox.use
  /updates/{updateId}/reply:
    put:
      operationId: replyToUpdate
      parameters:
        - in: path
          name: updateId
          required: true
          schema:
            format: uuid
            type: string
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateReplyInput"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReceivedUpdate"
          description: OK
        default:
          content:
            application/problem+json:
              schema:
                $ref: "#/components/schemas/Problem"
          description: Error
      security:
        - bearer: []
      tags:
        - Updates
      x-permission: inbox.use
