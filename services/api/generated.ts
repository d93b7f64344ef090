import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Acknowledgements",
  "Onboarding",
  "Plans",
  "Activities",
  "Assignments",
  "Reports",
  "ActivityTypes",
  "Areas",
  "Members",
  "Leave",
  "Knowledge",
  "Locations",
  "Board",
  "Timesheets",
  "Availability",
  "Batches",
  "Badges",
  "Commitments",
  "Approvals",
  "ReviewLists",
  "Clock",
  "Crews",
  "CropTerms",
  "Products",
  "LeaveTypes",
  "Profile",
  "Payroll",
  "Inbox",
  "Updates",
  "Sites",
  "ReviewProgress",
  "SentUpdates",
  "Threads",
  "ThreadMessages",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      createAccount: build.mutation<
        CreateAccountApiResponse,
        CreateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/accounts`,
          method: "POST",
          body: queryArg.createAccountInput,
        }),
        invalidatesTags: [],
      }),
      listAcknowledgements: build.query<
        ListAcknowledgementsApiResponse,
        ListAcknowledgementsApiArg
      >({
        query: () => ({ url: `/acknowledgements` }),
        providesTags: ["Acknowledgements"],
      }),
      acknowledgeItem: build.mutation<
        AcknowledgeItemApiResponse,
        AcknowledgeItemApiArg
      >({
        query: (queryArg) => ({
          url: `/acknowledgements`,
          method: "POST",
          body: queryArg.acknowledgementInput,
        }),
        invalidatesTags: ["Acknowledgements", "Onboarding", "Plans"],
      }),
      listActivityEntries: build.query<
        ListActivityEntriesApiResponse,
        ListActivityEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/activity-entries`,
          params: {
            scope: queryArg.scope,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Activities"],
      }),
      createActivityEntry: build.mutation<
        CreateActivityEntryApiResponse,
        CreateActivityEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/activity-entries`,
          method: "POST",
          body: queryArg.createActivityEntryInput,
        }),
        invalidatesTags: ["Activities", "Assignments", "Reports"],
      }),
      voidActivityEntry: build.mutation<
        VoidActivityEntryApiResponse,
        VoidActivityEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/activity-entries/${queryArg.entryId}/void`,
          method: "POST",
          body: queryArg.voidActivityEntryInput,
        }),
        invalidatesTags: ["Activities", "Assignments", "Reports"],
      }),
      listActivityTypes: build.query<
        ListActivityTypesApiResponse,
        ListActivityTypesApiArg
      >({
        query: () => ({ url: `/activity-types` }),
        providesTags: ["ActivityTypes"],
      }),
      createActivityType: build.mutation<
        CreateActivityTypeApiResponse,
        CreateActivityTypeApiArg
      >({
        query: (queryArg) => ({
          url: `/activity-types`,
          method: "POST",
          body: queryArg.createActivityTypeInput,
        }),
        invalidatesTags: ["ActivityTypes"],
      }),
      updateActivityType: build.mutation<
        UpdateActivityTypeApiResponse,
        UpdateActivityTypeApiArg
      >({
        query: (queryArg) => ({
          url: `/activity-types/${queryArg.activityTypeId}`,
          method: "PUT",
          body: queryArg.updateActivityTypeInput,
        }),
        invalidatesTags: ["ActivityTypes"],
      }),
      listAreas: build.query<ListAreasApiResponse, ListAreasApiArg>({
        query: () => ({ url: `/areas` }),
        providesTags: ["Areas"],
      }),
      createArea: build.mutation<CreateAreaApiResponse, CreateAreaApiArg>({
        query: (queryArg) => ({
          url: `/areas`,
          method: "POST",
          body: queryArg.createAreaInput,
        }),
        invalidatesTags: ["Areas"],
      }),
      updateArea: build.mutation<UpdateAreaApiResponse, UpdateAreaApiArg>({
        query: (queryArg) => ({
          url: `/areas/${queryArg.areaId}`,
          method: "PUT",
          body: queryArg.updateAreaInput,
        }),
        invalidatesTags: ["Areas"],
      }),
      listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
        query: (queryArg) => ({
          url: `/areas/${queryArg.areaId}/plans`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Plans"],
      }),
      getDayPlan: build.query<GetDayPlanApiResponse, GetDayPlanApiArg>({
        query: (queryArg) => ({
          url: `/areas/${queryArg.areaId}/plans/${queryArg.date}`,
        }),
        providesTags: [
          "Plans",
          "ActivityTypes",
          "Activities",
          "Members",
          "Leave",
          "Knowledge",
          "Locations",
        ],
      }),
      createAssignment: build.mutation<
        CreateAssignmentApiResponse,
        CreateAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/areas/${queryArg.areaId}/plans/${queryArg.date}/assignments`,
          method: "POST",
          body: queryArg.createAssignmentInput,
        }),
        invalidatesTags: ["Plans", "Assignments", "Board", "Timesheets"],
      }),
      copyPlan: build.mutation<CopyPlanApiResponse, CopyPlanApiArg>({
        query: (queryArg) => ({
          url: `/areas/${queryArg.areaId}/plans/${queryArg.date}/copy`,
          method: "POST",
          body: queryArg.copyPlanInput,
        }),
        invalidatesTags: ["Plans", "Assignments", "Board", "Timesheets"],
      }),
      discardDraftPlan: build.mutation<
        DiscardDraftPlanApiResponse,
        DiscardDraftPlanApiArg
      >({
        query: (queryArg) => ({
          url: `/areas/${queryArg.areaId}/plans/${queryArg.date}/discard`,
          method: "POST",
          body: queryArg.planRevisionInput,
        }),
        invalidatesTags: ["Plans"],
      }),
      publishPlan: build.mutation<PublishPlanApiResponse, PublishPlanApiArg>({
        query: (queryArg) => ({
          url: `/areas/${queryArg.areaId}/plans/${queryArg.date}/publication`,
          method: "POST",
          body: queryArg.planRevisionInput,
        }),
        invalidatesTags: ["Plans", "Assignments", "Board", "Timesheets"],
      }),
      listTeamAssignments: build.query<
        ListTeamAssignmentsApiResponse,
        ListTeamAssignmentsApiArg
      >({
        query: () => ({ url: `/assignments` }),
        providesTags: ["Plans"],
      }),
      updateAssignment: build.mutation<
        UpdateAssignmentApiResponse,
        UpdateAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/assignments/${queryArg.assignmentId}`,
          method: "PUT",
          body: queryArg.updateAssignmentInput,
        }),
        invalidatesTags: ["Plans", "Assignments", "Board", "Timesheets"],
      }),
      cancelAssignment: build.mutation<
        CancelAssignmentApiResponse,
        CancelAssignmentApiArg
      >({
        query: (queryArg) => ({
          url: `/assignments/${queryArg.assignmentId}/cancellation`,
          method: "POST",
          body: queryArg.cancelAssignmentInput,
        }),
        invalidatesTags: ["Plans", "Assignments", "Board", "Timesheets"],
      }),
      listProductAvailability: build.query<
        ListProductAvailabilityApiResponse,
        ListProductAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/availability`,
          params: {
            search: queryArg.search,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Availability", "Batches"],
      }),
      buildAvailabilityList: build.mutation<
        BuildAvailabilityListApiResponse,
        BuildAvailabilityListApiArg
      >({
        query: (queryArg) => ({
          url: `/availability-list`,
          method: "POST",
          body: queryArg.weekRange,
        }),
        invalidatesTags: [],
      }),
      exportAvailabilityList: build.mutation<
        ExportAvailabilityListApiResponse,
        ExportAvailabilityListApiArg
      >({
        query: (queryArg) => ({
          url: `/availability-list/xlsx`,
          method: "POST",
          body: queryArg.weekRange,
        }),
        invalidatesTags: [],
      }),
      getAvailability: build.query<
        GetAvailabilityApiResponse,
        GetAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/availability/${queryArg.productId}`,
          params: {
            fromWeek: queryArg.fromWeek,
            toWeek: queryArg.toWeek,
          },
        }),
        providesTags: ["Availability", "Batches"],
      }),
      getAvailabilityBreakdown: build.query<
        GetAvailabilityBreakdownApiResponse,
        GetAvailabilityBreakdownApiArg
      >({
        query: (queryArg) => ({
          url: `/availability/${queryArg.productId}/${queryArg.week}`,
        }),
        providesTags: ["Availability", "Batches"],
      }),
      issueBadges: build.mutation<IssueBadgesApiResponse, IssueBadgesApiArg>({
        query: (queryArg) => ({
          url: `/badges`,
          method: "POST",
          body: queryArg.issueBadgesInput,
        }),
        invalidatesTags: ["Badges"],
      }),
      revokeBadge: build.mutation<RevokeBadgeApiResponse, RevokeBadgeApiArg>({
        query: (queryArg) => ({
          url: `/badges/${queryArg.badgeId}/revocation`,
          method: "POST",
          body: queryArg.revokeBadgeInput,
        }),
        invalidatesTags: ["Badges"],
      }),
      reverseBatchEvent: build.mutation<
        ReverseBatchEventApiResponse,
        ReverseBatchEventApiArg
      >({
        query: (queryArg) => ({
          url: `/batch-events/${queryArg.eventId}/reversal`,
          method: "POST",
          body: queryArg.batchReversalInput,
        }),
        invalidatesTags: ["Batches", "Availability", "Commitments", "Reports"],
      }),
      syncBatches: build.query<SyncBatchesApiResponse, SyncBatchesApiArg>({
        query: (queryArg) => ({
          url: `/batch-sync`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: [],
      }),
      searchBatches: build.query<SearchBatchesApiResponse, SearchBatchesApiArg>(
        {
          query: (queryArg) => ({
            url: `/batches`,
            params: {
              q: queryArg.q,
              code: queryArg.code,
              productId: queryArg.productId,
              locationId: queryArg.locationId,
              stage: queryArg.stage,
              sownFrom: queryArg.sownFrom,
              sownTo: queryArg.sownTo,
              status: queryArg.status,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["Batches"],
        },
      ),
      createBatch: build.mutation<CreateBatchApiResponse, CreateBatchApiArg>({
        query: (queryArg) => ({
          url: `/batches`,
          method: "POST",
          body: queryArg.createBatchInput,
        }),
        invalidatesTags: ["Batches", "Availability", "Commitments", "Reports"],
      }),
      getBatch: build.query<GetBatchApiResponse, GetBatchApiArg>({
        query: (queryArg) => ({ url: `/batches/${queryArg.batchId}` }),
        providesTags: ["Batches"],
      }),
      updateBatch: build.mutation<UpdateBatchApiResponse, UpdateBatchApiArg>({
        query: (queryArg) => ({
          url: `/batches/${queryArg.batchId}`,
          method: "PUT",
          body: queryArg.updateBatchInput,
        }),
        invalidatesTags: ["Batches", "Availability", "Commitments", "Reports"],
      }),
      getBatchChanges: build.query<
        GetBatchChangesApiResponse,
        GetBatchChangesApiArg
      >({
        query: (queryArg) => ({
          url: `/batches/${queryArg.batchId}/changes`,
          params: {
            baseUpdatedAt: queryArg.baseUpdatedAt,
          },
        }),
        providesTags: ["Batches"],
      }),
      listBatchEvents: build.query<
        ListBatchEventsApiResponse,
        ListBatchEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/batches/${queryArg.batchId}/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Batches"],
      }),
      recordBatchEvent: build.mutation<
        RecordBatchEventApiResponse,
        RecordBatchEventApiArg
      >({
        query: (queryArg) => ({
          url: `/batches/${queryArg.batchId}/events`,
          method: "POST",
          body: queryArg.batchEventInput,
        }),
        invalidatesTags: ["Batches", "Availability", "Commitments", "Reports"],
      }),
      getBatchLabour: build.query<
        GetBatchLabourApiResponse,
        GetBatchLabourApiArg
      >({
        query: (queryArg) => ({ url: `/batches/${queryArg.batchId}/labour` }),
        providesTags: ["Reports", "Activities", "Batches"],
      }),
      getBoard: build.query<GetBoardApiResponse, GetBoardApiArg>({
        query: () => ({ url: `/board` }),
        providesTags: [
          "Board",
          "Members",
          "Approvals",
          "Leave",
          "Plans",
          "Activities",
          "ReviewLists",
        ],
      }),
      recordBriefing: build.mutation<
        RecordBriefingApiResponse,
        RecordBriefingApiArg
      >({
        query: (queryArg) => ({
          url: `/briefings`,
          method: "POST",
          body: queryArg.briefingInput,
        }),
        invalidatesTags: ["Acknowledgements", "Onboarding", "Plans"],
      }),
      getClockState: build.query<GetClockStateApiResponse, GetClockStateApiArg>(
        {
          query: () => ({ url: `/clock` }),
          providesTags: ["Clock"],
        },
      ),
      recordClockEvent: build.mutation<
        RecordClockEventApiResponse,
        RecordClockEventApiArg
      >({
        query: (queryArg) => ({
          url: `/clock-events`,
          method: "POST",
          body: queryArg.clockEventInput,
        }),
        invalidatesTags: ["Clock", "Board", "Timesheets"],
      }),
      resolveClockFlags: build.mutation<
        ResolveClockFlagsApiResponse,
        ResolveClockFlagsApiArg
      >({
        query: (queryArg) => ({
          url: `/clock-events/${queryArg.eventId}/resolution`,
          method: "POST",
        }),
        invalidatesTags: ["Clock", "Board", "Timesheets", "Approvals"],
      }),
      listCommitments: build.query<
        ListCommitmentsApiResponse,
        ListCommitmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/commitments`,
          params: {
            status: queryArg.status,
            type: queryArg["type"],
            productId: queryArg.productId,
            customerName: queryArg.customerName,
            week: queryArg.week,
            isShort: queryArg.isShort,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Commitments"],
      }),
      createCommitments: build.mutation<
        CreateCommitmentsApiResponse,
        CreateCommitmentsApiArg
      >({
        query: (queryArg) => ({
          url: `/commitments`,
          method: "POST",
          body: queryArg.createCommitmentsInput,
        }),
        invalidatesTags: ["Availability", "Commitments"],
      }),
      getCommitment: build.query<GetCommitmentApiResponse, GetCommitmentApiArg>(
        {
          query: (queryArg) => ({
            url: `/commitments/${queryArg.commitmentId}`,
          }),
          providesTags: ["Commitments", "Batches"],
        },
      ),
      updateCommitment: build.mutation<
        UpdateCommitmentApiResponse,
        UpdateCommitmentApiArg
      >({
        query: (queryArg) => ({
          url: `/commitments/${queryArg.commitmentId}`,
          method: "PUT",
          body: queryArg.updateCommitmentInput,
        }),
        invalidatesTags: ["Availability", "Commitments", "Batches"],
      }),
      setAllocations: build.mutation<
        SetAllocationsApiResponse,
        SetAllocationsApiArg
      >({
        query: (queryArg) => ({
          url: `/commitments/${queryArg.commitmentId}/allocations`,
          method: "PUT",
          body: queryArg.allocationsInput,
        }),
        invalidatesTags: ["Availability", "Commitments", "Batches"],
      }),
      cancelCommitment: build.mutation<
        CancelCommitmentApiResponse,
        CancelCommitmentApiArg
      >({
        query: (queryArg) => ({
          url: `/commitments/${queryArg.commitmentId}/cancellation`,
          method: "POST",
          body: queryArg.salesReasonInput,
        }),
        invalidatesTags: ["Availability", "Commitments", "Batches"],
      }),
      getDelivery: build.query<GetDeliveryApiResponse, GetDeliveryApiArg>({
        query: (queryArg) => ({
          url: `/commitments/${queryArg.commitmentId}/delivery`,
        }),
        providesTags: ["Commitments", "Batches"],
      }),
      dismissShortage: build.mutation<
        DismissShortageApiResponse,
        DismissShortageApiArg
      >({
        query: (queryArg) => ({
          url: `/commitments/${queryArg.commitmentId}/shortage-dismissal`,
          method: "POST",
        }),
        invalidatesTags: ["Commitments"],
      }),
      listCrewAcknowledgements: build.query<
        ListCrewAcknowledgementsApiResponse,
        ListCrewAcknowledgementsApiArg
      >({
        query: () => ({ url: `/crew-acknowledgements` }),
        providesTags: ["Acknowledgements", "Members"],
      }),
      listCrews: build.query<ListCrewsApiResponse, ListCrewsApiArg>({
        query: () => ({ url: `/crews` }),
        providesTags: ["Crews", "Members"],
      }),
      createCrew: build.mutation<CreateCrewApiResponse, CreateCrewApiArg>({
        query: (queryArg) => ({
          url: `/crews`,
          method: "POST",
          body: queryArg.createCrewInput,
        }),
        invalidatesTags: ["Crews"],
      }),
      updateCrew: build.mutation<UpdateCrewApiResponse, UpdateCrewApiArg>({
        query: (queryArg) => ({
          url: `/crews/${queryArg.crewId}`,
          method: "PUT",
          body: queryArg.updateCrewInput,
        }),
        invalidatesTags: ["Crews"],
      }),
      listCropTerms: build.query<ListCropTermsApiResponse, ListCropTermsApiArg>(
        {
          query: () => ({ url: `/crop-terms` }),
          providesTags: ["CropTerms"],
        },
      ),
      createCropTerm: build.mutation<
        CreateCropTermApiResponse,
        CreateCropTermApiArg
      >({
        query: (queryArg) => ({
          url: `/crop-terms`,
          method: "POST",
          body: queryArg.createTermInput,
        }),
        invalidatesTags: ["CropTerms"],
      }),
      updateCropTerm: build.mutation<
        UpdateCropTermApiResponse,
        UpdateCropTermApiArg
      >({
        query: (queryArg) => ({
          url: `/crop-terms/${queryArg.termId}`,
          method: "PUT",
          body: queryArg.updateTermInput,
        }),
        invalidatesTags: ["CropTerms"],
      }),
      listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>(
        {
          query: (queryArg) => ({
            url: `/customers`,
            params: {
              search: queryArg.search,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["Commitments"],
        },
      ),
      listDemand: build.query<ListDemandApiResponse, ListDemandApiArg>({
        query: (queryArg) => ({
          url: `/demand`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Commitments"],
      }),
      createDispatch: build.mutation<
        CreateDispatchApiResponse,
        CreateDispatchApiArg
      >({
        query: (queryArg) => ({
          url: `/dispatches`,
          method: "POST",
          body: queryArg.createDispatchInput,
        }),
        invalidatesTags: ["Availability", "Commitments", "Batches"],
      }),
      reverseDispatch: build.mutation<
        ReverseDispatchApiResponse,
        ReverseDispatchApiArg
      >({
        query: (queryArg) => ({
          url: `/dispatches/${queryArg.dispatchId}/reversal`,
          method: "POST",
          body: queryArg.salesReasonInput,
        }),
        invalidatesTags: ["Availability", "Commitments", "Batches"],
      }),
      exportOrganization: build.mutation<
        ExportOrganizationApiResponse,
        ExportOrganizationApiArg
      >({
        query: (queryArg) => ({
          url: `/exports`,
          method: "POST",
          params: {
            includesHistory: queryArg.includesHistory,
          },
        }),
        invalidatesTags: [],
      }),
      listForecasts: build.query<ListForecastsApiResponse, ListForecastsApiArg>(
        {
          query: (queryArg) => ({ url: `/forecasts/${queryArg.productId}` }),
          providesTags: ["Availability"],
        },
      ),
      setForecasts: build.mutation<SetForecastsApiResponse, SetForecastsApiArg>(
        {
          query: (queryArg) => ({
            url: `/forecasts/${queryArg.productId}`,
            method: "PUT",
            body: queryArg.forecastsInput,
          }),
          invalidatesTags: ["Availability", "Commitments"],
        },
      ),
      listHolidays: build.query<ListHolidaysApiResponse, ListHolidaysApiArg>({
        query: (queryArg) => ({
          url: `/holidays`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Leave"],
      }),
      createHoliday: build.mutation<
        CreateHolidayApiResponse,
        CreateHolidayApiArg
      >({
        query: (queryArg) => ({
          url: `/holidays`,
          method: "POST",
          body: queryArg.createHolidayInput,
        }),
        invalidatesTags: ["Leave", "Timesheets"],
      }),
      updateHoliday: build.mutation<
        UpdateHolidayApiResponse,
        UpdateHolidayApiArg
      >({
        query: (queryArg) => ({
          url: `/holidays/${queryArg.holidayId}`,
          method: "PUT",
          body: queryArg.updateHolidayInput,
        }),
        invalidatesTags: ["Leave", "Timesheets"],
      }),
      runImport: build.mutation<RunImportApiResponse, RunImportApiArg>({
        query: (queryArg) => ({
          url: `/imports`,
          method: "POST",
          body: queryArg.body,
          params: {
            kind: queryArg.kind,
            encoding: queryArg.encoding,
            sheet: queryArg.sheet,
            columns: queryArg.columns,
            dateOrder: queryArg.dateOrder,
            readsDecimals: queryArg.readsDecimals,
            weekYear: queryArg.weekYear,
            defaultLocation: queryArg.defaultLocation,
            defaultReadyWeek: queryArg.defaultReadyWeek,
            clearsReadyWeek: queryArg.clearsReadyWeek,
            forecasts: queryArg.forecasts,
            skipsRefusedRows: queryArg.skipsRefusedRows,
          },
        }),
        invalidatesTags: [
          "Members",
          "Areas",
          "Products",
          "Locations",
          "CropTerms",
          "Batches",
          "Availability",
          "Commitments",
        ],
      }),
      previewImport: build.mutation<
        PreviewImportApiResponse,
        PreviewImportApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/preview`,
          method: "POST",
          body: queryArg.body,
          params: {
            kind: queryArg.kind,
            encoding: queryArg.encoding,
            sheet: queryArg.sheet,
            columns: queryArg.columns,
            dateOrder: queryArg.dateOrder,
            readsDecimals: queryArg.readsDecimals,
            weekYear: queryArg.weekYear,
            defaultLocation: queryArg.defaultLocation,
            defaultReadyWeek: queryArg.defaultReadyWeek,
            clearsReadyWeek: queryArg.clearsReadyWeek,
            forecasts: queryArg.forecasts,
            skipsRefusedRows: queryArg.skipsRefusedRows,
          },
        }),
        invalidatesTags: [],
      }),
      buildImportTemplate: build.mutation<
        BuildImportTemplateApiResponse,
        BuildImportTemplateApiArg
      >({
        query: (queryArg) => ({
          url: `/imports/template`,
          method: "POST",
          params: {
            kind: queryArg.kind,
          },
        }),
        invalidatesTags: [],
      }),
      inviteMembers: build.mutation<
        InviteMembersApiResponse,
        InviteMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations`,
          method: "POST",
          body: queryArg.bulkInvitationInput,
        }),
        invalidatesTags: ["Members"],
      }),
      previewInvitation: build.mutation<
        PreviewInvitationApiResponse,
        PreviewInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations/preview`,
          method: "POST",
          body: queryArg.invitationCode,
        }),
        invalidatesTags: [],
      }),
      listKnowledgeItems: build.query<
        ListKnowledgeItemsApiResponse,
        ListKnowledgeItemsApiArg
      >({
        query: () => ({ url: `/knowledge-items` }),
        providesTags: ["Knowledge"],
      }),
      createKnowledgeItem: build.mutation<
        CreateKnowledgeItemApiResponse,
        CreateKnowledgeItemApiArg
      >({
        query: (queryArg) => ({
          url: `/knowledge-items`,
          method: "POST",
          body: queryArg.createKnowledgeItemInput,
        }),
        invalidatesTags: ["Knowledge"],
      }),
      updateKnowledgeItem: build.mutation<
        UpdateKnowledgeItemApiResponse,
        UpdateKnowledgeItemApiArg
      >({
        query: (queryArg) => ({
          url: `/knowledge-items/${queryArg.itemId}`,
          method: "PUT",
          body: queryArg.updateKnowledgeItemInput,
        }),
        invalidatesTags: ["Knowledge", "Onboarding"],
      }),
      listItemAcknowledgements: build.query<
        ListItemAcknowledgementsApiResponse,
        ListItemAcknowledgementsApiArg
      >({
        query: (queryArg) => ({
          url: `/knowledge-items/${queryArg.itemId}/acknowledgements`,
        }),
        providesTags: ["Acknowledgements"],
      }),
      archiveKnowledgeItem: build.mutation<
        ArchiveKnowledgeItemApiResponse,
        ArchiveKnowledgeItemApiArg
      >({
        query: (queryArg) => ({
          url: `/knowledge-items/${queryArg.itemId}/archival`,
          method: "POST",
          body: queryArg.knowledgeArchivalInput,
        }),
        invalidatesTags: ["Knowledge", "Onboarding"],
      }),
      restoreKnowledgeItem: build.mutation<
        RestoreKnowledgeItemApiResponse,
        RestoreKnowledgeItemApiArg
      >({
        query: (queryArg) => ({
          url: `/knowledge-items/${queryArg.itemId}/restoration`,
          method: "POST",
        }),
        invalidatesTags: ["Knowledge", "Onboarding"],
      }),
      listKnowledgeRevisions: build.query<
        ListKnowledgeRevisionsApiResponse,
        ListKnowledgeRevisionsApiArg
      >({
        query: (queryArg) => ({
          url: `/knowledge-items/${queryArg.itemId}/revisions`,
        }),
        providesTags: ["Knowledge"],
      }),
      adjustLeaveBalances: build.mutation<
        AdjustLeaveBalancesApiResponse,
        AdjustLeaveBalancesApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-adjustments`,
          method: "POST",
          body: queryArg.leaveAdjustmentInput,
        }),
        invalidatesTags: ["Leave", "Timesheets"],
      }),
      listLeaveApprovals: build.query<
        ListLeaveApprovalsApiResponse,
        ListLeaveApprovalsApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-approvals`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Leave"],
      }),
      getPendingLeaveCount: build.query<
        GetPendingLeaveCountApiResponse,
        GetPendingLeaveCountApiArg
      >({
        query: () => ({ url: `/leave-approvals/count` }),
        providesTags: ["Leave"],
      }),
      listLeaveBalances: build.query<
        ListLeaveBalancesApiResponse,
        ListLeaveBalancesApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-balances`,
          params: {
            memberId: queryArg.memberId,
          },
        }),
        providesTags: ["Leave"],
      }),
      reverseLeaveAdjustment: build.mutation<
        ReverseLeaveAdjustmentApiResponse,
        ReverseLeaveAdjustmentApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-ledger/${queryArg.entryId}/reversal`,
          method: "POST",
          body: queryArg.leaveReversalInput,
        }),
        invalidatesTags: ["Leave", "Timesheets"],
      }),
      getLeaveQuote: build.query<GetLeaveQuoteApiResponse, GetLeaveQuoteApiArg>(
        {
          query: (queryArg) => ({
            url: `/leave-quote`,
            params: {
              memberId: queryArg.memberId,
              leaveTypeId: queryArg.leaveTypeId,
              from: queryArg["from"],
              to: queryArg.to,
              partDayMin: queryArg.partDayMin,
            },
          }),
          providesTags: ["Leave"],
        },
      ),
      listLeaveRequests: build.query<
        ListLeaveRequestsApiResponse,
        ListLeaveRequestsApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-requests`,
          params: {
            memberId: queryArg.memberId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Leave"],
      }),
      requestLeave: build.mutation<RequestLeaveApiResponse, RequestLeaveApiArg>(
        {
          query: (queryArg) => ({
            url: `/leave-requests`,
            method: "POST",
            body: queryArg.leaveRequestInput,
          }),
          invalidatesTags: [
            "Leave",
            "Approvals",
            "Board",
            "Plans",
            "Timesheets",
          ],
        },
      ),
      getLeaveRequest: build.query<
        GetLeaveRequestApiResponse,
        GetLeaveRequestApiArg
      >({
        query: (queryArg) => ({ url: `/leave-requests/${queryArg.requestId}` }),
        providesTags: ["Leave"],
      }),
      approveLeaveRequest: build.mutation<
        ApproveLeaveRequestApiResponse,
        ApproveLeaveRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-requests/${queryArg.requestId}/approval`,
          method: "POST",
        }),
        invalidatesTags: ["Leave", "Approvals", "Board", "Plans", "Timesheets"],
      }),
      cancelLeaveRequest: build.mutation<
        CancelLeaveRequestApiResponse,
        CancelLeaveRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-requests/${queryArg.requestId}/cancellation`,
          method: "POST",
          body: queryArg.leaveReasonInput,
        }),
        invalidatesTags: ["Leave", "Approvals", "Board", "Plans", "Timesheets"],
      }),
      rejectLeaveRequest: build.mutation<
        RejectLeaveRequestApiResponse,
        RejectLeaveRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-requests/${queryArg.requestId}/rejection`,
          method: "POST",
          body: queryArg.leaveReasonInput,
        }),
        invalidatesTags: ["Leave", "Approvals", "Board", "Plans", "Timesheets"],
      }),
      listLeaveTypes: build.query<
        ListLeaveTypesApiResponse,
        ListLeaveTypesApiArg
      >({
        query: () => ({ url: `/leave-types` }),
        providesTags: ["LeaveTypes"],
      }),
      createLeaveType: build.mutation<
        CreateLeaveTypeApiResponse,
        CreateLeaveTypeApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-types`,
          method: "POST",
          body: queryArg.createLeaveTypeInput,
        }),
        invalidatesTags: ["LeaveTypes", "Leave"],
      }),
      updateLeaveType: build.mutation<
        UpdateLeaveTypeApiResponse,
        UpdateLeaveTypeApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-types/${queryArg.leaveTypeId}`,
          method: "PUT",
          body: queryArg.updateLeaveTypeInput,
        }),
        invalidatesTags: ["LeaveTypes", "Leave"],
      }),
      listMemberLeaveBalances: build.query<
        ListMemberLeaveBalancesApiResponse,
        ListMemberLeaveBalancesApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-types/${queryArg.leaveTypeId}/balances`,
        }),
        providesTags: ["Leave"],
      }),
      listLeaveLedger: build.query<
        ListLeaveLedgerApiResponse,
        ListLeaveLedgerApiArg
      >({
        query: (queryArg) => ({
          url: `/leave-types/${queryArg.leaveTypeId}/ledger`,
          params: {
            memberId: queryArg.memberId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Leave"],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>(
        {
          query: () => ({ url: `/locations` }),
          providesTags: ["Locations"],
        },
      ),
      createLocation: build.mutation<
        CreateLocationApiResponse,
        CreateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations`,
          method: "POST",
          body: queryArg.createLocationInput,
        }),
        invalidatesTags: ["Locations"],
      }),
      updateLocation: build.mutation<
        UpdateLocationApiResponse,
        UpdateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${queryArg.locationId}`,
          method: "PUT",
          body: queryArg.updateLocationInput,
        }),
        invalidatesTags: ["Locations", "Batches"],
      }),
      restrictEntry: build.mutation<
        RestrictEntryApiResponse,
        RestrictEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${queryArg.locationId}/entry-restrictions`,
          method: "POST",
          body: queryArg.entryRestrictionInput,
        }),
        invalidatesTags: ["Locations"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Profile"],
      }),
      listRecentActivityEntries: build.query<
        ListRecentActivityEntriesApiResponse,
        ListRecentActivityEntriesApiArg
      >({
        query: () => ({ url: `/me/activity-entries` }),
        providesTags: ["Activities"],
      }),
      changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
        query: (queryArg) => ({
          url: `/me/email`,
          method: "PUT",
          body: queryArg.changeEmailInput,
        }),
        invalidatesTags: ["Profile"],
      }),
      setLanguage: build.mutation<SetLanguageApiResponse, SetLanguageApiArg>({
        query: (queryArg) => ({
          url: `/me/language`,
          method: "PUT",
          body: queryArg.languageInput,
        }),
        invalidatesTags: ["Profile"],
      }),
      listMemberships: build.query<
        ListMembershipsApiResponse,
        ListMembershipsApiArg
      >({
        query: () => ({ url: `/me/memberships` }),
        providesTags: ["Profile"],
      }),
      acceptInvitation: build.mutation<
        AcceptInvitationApiResponse,
        AcceptInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/me/memberships`,
          method: "POST",
          body: queryArg.invitationCode,
        }),
        invalidatesTags: [],
      }),
      selectOrganization: build.mutation<
        SelectOrganizationApiResponse,
        SelectOrganizationApiArg
      >({
        query: (queryArg) => ({
          url: `/me/organization`,
          method: "POST",
          body: queryArg.organizationSelection,
        }),
        invalidatesTags: [],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg.changePasswordInput,
        }),
        invalidatesTags: [],
      }),
      getSchedule: build.query<GetScheduleApiResponse, GetScheduleApiArg>({
        query: () => ({ url: `/me/schedule` }),
        providesTags: ["Assignments"],
      }),
      markPlanChangesSeen: build.mutation<
        MarkPlanChangesSeenApiResponse,
        MarkPlanChangesSeenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/schedule/seen`,
          method: "POST",
          body: queryArg.seenPlanChangesInput,
        }),
        invalidatesTags: ["Assignments"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/me/session`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      downloadPhoto: build.query<DownloadPhotoApiResponse, DownloadPhotoApiArg>(
        {
          query: (queryArg) => ({
            url: `/media/${queryArg.key}`,
            params: {
              size: queryArg.size,
            },
          }),
          providesTags: [],
        },
      ),
      listColleagues: build.query<
        ListColleaguesApiResponse,
        ListColleaguesApiArg
      >({
        query: () => ({ url: `/members` }),
        providesTags: ["Members"],
      }),
      createMember: build.mutation<CreateMemberApiResponse, CreateMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members`,
            method: "POST",
            body: queryArg.createMemberInput,
          }),
          invalidatesTags: ["Members"],
        },
      ),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: (queryArg) => ({ url: `/members/${queryArg.memberId}` }),
        providesTags: ["Members"],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members/${queryArg.memberId}`,
            method: "PUT",
            body: queryArg.memberInput,
          }),
          invalidatesTags: ["Members", "Profile"],
        },
      ),
      correctClockEvents: build.mutation<
        CorrectClockEventsApiResponse,
        CorrectClockEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/clock-corrections`,
          method: "POST",
          body: queryArg.clockCorrectionInput,
        }),
        invalidatesTags: ["Clock", "Board", "Timesheets", "Approvals"],
      }),
      recordCrewClockEvent: build.mutation<
        RecordCrewClockEventApiResponse,
        RecordCrewClockEventApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/clock-events`,
          method: "POST",
          body: queryArg.crewClockEventInput,
        }),
        invalidatesTags: ["Clock", "Board", "Timesheets"],
      }),
      deactivateMember: build.mutation<
        DeactivateMemberApiResponse,
        DeactivateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/deactivation`,
          method: "POST",
          body: queryArg.deactivationInput,
        }),
        invalidatesTags: ["Members"],
      }),
      inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/members/${queryArg.memberId}/invitation`,
            method: "POST",
            body: queryArg.invitationInput,
          }),
          invalidatesTags: ["Members"],
        },
      ),
      recordLeave: build.mutation<RecordLeaveApiResponse, RecordLeaveApiArg>({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/leave`,
          method: "POST",
          body: queryArg.leaveRequestInput,
        }),
        invalidatesTags: ["Leave", "Approvals", "Board", "Plans", "Timesheets"],
      }),
      reactivateMember: build.mutation<
        ReactivateMemberApiResponse,
        ReactivateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/reactivation`,
          method: "POST",
          body: queryArg.reactivationInput,
        }),
        invalidatesTags: ["Members"],
      }),
      listTimesheets: build.query<
        ListTimesheetsApiResponse,
        ListTimesheetsApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/timesheets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Timesheets"],
      }),
      getTimesheet: build.query<GetTimesheetApiResponse, GetTimesheetApiArg>({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/timesheets/${queryArg.weekStart}`,
        }),
        providesTags: ["Timesheets"],
      }),
      approveTimesheet: build.mutation<
        ApproveTimesheetApiResponse,
        ApproveTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/timesheets/${queryArg.weekStart}/approval`,
          method: "POST",
          body: queryArg.timesheetApprovalInput,
        }),
        invalidatesTags: [
          "Timesheets",
          "Approvals",
          "Board",
          "Leave",
          "Payroll",
        ],
      }),
      rejectTimesheet: build.mutation<
        RejectTimesheetApiResponse,
        RejectTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${queryArg.memberId}/timesheets/${queryArg.weekStart}/rejection`,
          method: "POST",
          body: queryArg.timesheetRejectionInput,
        }),
        invalidatesTags: [
          "Timesheets",
          "Approvals",
          "Board",
          "Leave",
          "Payroll",
        ],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Inbox"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/read`,
          method: "POST",
          body: queryArg.readNotificationsInput,
        }),
        invalidatesTags: ["Inbox"],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread` }),
        providesTags: ["Inbox"],
      }),
      showSignInPage: build.query<
        ShowSignInPageApiResponse,
        ShowSignInPageApiArg
      >({
        query: () => ({ url: `/oauth/authorize` }),
        providesTags: [],
      }),
      exchangeAuthorizationCode: build.mutation<
        ExchangeAuthorizationCodeApiResponse,
        ExchangeAuthorizationCodeApiArg
      >({
        query: () => ({ url: `/oauth/token`, method: "POST" }),
        invalidatesTags: [],
      }),
      listOnboardingItems: build.query<
        ListOnboardingItemsApiResponse,
        ListOnboardingItemsApiArg
      >({
        query: () => ({ url: `/onboarding/items` }),
        providesTags: ["Onboarding"],
      }),
      replaceOnboardingItems: build.mutation<
        ReplaceOnboardingItemsApiResponse,
        ReplaceOnboardingItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/onboarding/items`,
          method: "PUT",
          body: queryArg.onboardingInput,
        }),
        invalidatesTags: ["Onboarding"],
      }),
      completeOnboardingItem: build.mutation<
        CompleteOnboardingItemApiResponse,
        CompleteOnboardingItemApiArg
      >({
        query: (queryArg) => ({
          url: `/onboarding/items/${queryArg.itemId}/completion`,
          method: "POST",
        }),
        invalidatesTags: ["Onboarding"],
      }),
      listStarterProgress: build.query<
        ListStarterProgressApiResponse,
        ListStarterProgressApiArg
      >({
        query: () => ({ url: `/onboarding/starters` }),
        providesTags: ["Onboarding", "Members"],
      }),
      countOpenUpdates: build.query<
        CountOpenUpdatesApiResponse,
        CountOpenUpdatesApiArg
      >({
        query: () => ({ url: `/open-update-count` }),
        providesTags: ["Updates"],
      }),
      updateOrganization: build.mutation<
        UpdateOrganizationApiResponse,
        UpdateOrganizationApiArg
      >({
        query: (queryArg) => ({
          url: `/organization`,
          method: "PUT",
          body: queryArg.settingsInput,
        }),
        invalidatesTags: ["Profile"],
      }),
      getSetupProgress: build.query<
        GetSetupProgressApiResponse,
        GetSetupProgressApiArg
      >({
        query: () => ({ url: `/organization/setup` }),
        providesTags: [
          "Areas",
          "Sites",
          "Members",
          "Batches",
          "Leave",
          "Knowledge",
        ],
      }),
      exportPayroll: build.mutation<
        ExportPayrollApiResponse,
        ExportPayrollApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/exports`,
          method: "POST",
          body: queryArg.payrollExportInput,
        }),
        invalidatesTags: [],
      }),
      listPayrollPeriods: build.query<
        ListPayrollPeriodsApiResponse,
        ListPayrollPeriodsApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/periods`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Payroll"],
      }),
      markPayrollPaid: build.mutation<
        MarkPayrollPaidApiResponse,
        MarkPayrollPaidApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/periods`,
          method: "POST",
          body: queryArg.payrollPaymentInput,
        }),
        invalidatesTags: ["Payroll", "Profile"],
      }),
      voidPayrollPeriod: build.mutation<
        VoidPayrollPeriodApiResponse,
        VoidPayrollPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/periods/${queryArg.periodId}/void`,
          method: "POST",
          body: queryArg.payrollVoidInput,
        }),
        invalidatesTags: ["Payroll", "Profile"],
      }),
      getPayrollStatement: build.query<
        GetPayrollStatementApiResponse,
        GetPayrollStatementApiArg
      >({
        query: (queryArg) => ({
          url: `/payroll/statement`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Payroll", "Timesheets"],
      }),
      listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
        query: () => ({ url: `/products` }),
        providesTags: ["Products"],
      }),
      createProduct: build.mutation<
        CreateProductApiResponse,
        CreateProductApiArg
      >({
        query: (queryArg) => ({
          url: `/products`,
          method: "POST",
          body: queryArg.createProductInput,
        }),
        invalidatesTags: ["Products"],
      }),
      updateProduct: build.mutation<
        UpdateProductApiResponse,
        UpdateProductApiArg
      >({
        query: (queryArg) => ({
          url: `/products/${queryArg.productId}`,
          method: "PUT",
          body: queryArg.updateProductInput,
        }),
        invalidatesTags: ["Products", "Batches"],
      }),
      getBatchForecast: build.query<
        GetBatchForecastApiResponse,
        GetBatchForecastApiArg
      >({
        query: (queryArg) => ({
          url: `/products/${queryArg.productId}/batch-forecast`,
          params: {
            week: queryArg.week,
          },
        }),
        providesTags: ["Availability"],
      }),
      getOutputReport: build.query<
        GetOutputReportApiResponse,
        GetOutputReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/output`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
          },
        }),
        providesTags: ["Reports", "Activities", "Batches"],
      }),
      getStockReport: build.query<
        GetStockReportApiResponse,
        GetStockReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/stock`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: ["Reports", "Batches"],
      }),
      getStockChangeReport: build.query<
        GetStockChangeReportApiResponse,
        GetStockChangeReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/stock-changes`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            kind: queryArg.kind,
            groupBy: queryArg.groupBy,
          },
        }),
        providesTags: ["Reports", "Batches"],
      }),
      exportStockReport: build.mutation<
        ExportStockReportApiResponse,
        ExportStockReportApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/stock/xlsx`,
          method: "POST",
          params: {
            date: queryArg.date,
          },
        }),
        invalidatesTags: [],
      }),
      listReviewLists: build.query<
        ListReviewListsApiResponse,
        ListReviewListsApiArg
      >({
        query: (queryArg) => ({
          url: `/review-lists`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            isClosed: queryArg.isClosed,
          },
        }),
        providesTags: ["ReviewLists", "ReviewProgress"],
      }),
      createReviewList: build.mutation<
        CreateReviewListApiResponse,
        CreateReviewListApiArg
      >({
        query: (queryArg) => ({
          url: `/review-lists`,
          method: "POST",
          body: queryArg.createReviewListInput,
        }),
        invalidatesTags: ["ReviewLists", "Board"],
      }),
      getReviewList: build.query<GetReviewListApiResponse, GetReviewListApiArg>(
        {
          query: (queryArg) => ({
            url: `/review-lists/${queryArg.reviewListId}`,
          }),
          providesTags: ["ReviewLists"],
        },
      ),
      cancelReviewList: build.mutation<
        CancelReviewListApiResponse,
        CancelReviewListApiArg
      >({
        query: (queryArg) => ({
          url: `/review-lists/${queryArg.reviewListId}/cancellation`,
          method: "POST",
          body: queryArg.cancelReviewListInput,
        }),
        invalidatesTags: ["ReviewLists", "Board"],
      }),
      markReviewItem: build.mutation<
        MarkReviewItemApiResponse,
        MarkReviewItemApiArg
      >({
        query: (queryArg) => ({
          url: `/review-lists/${queryArg.reviewListId}/marks`,
          method: "POST",
          body: queryArg.reviewMarkInput,
        }),
        invalidatesTags: ["ReviewProgress"],
      }),
      getRoster: build.query<GetRosterApiResponse, GetRosterApiArg>({
        query: () => ({ url: `/roster` }),
        providesTags: ["Board", "Members", "Badges", "Crews"],
      }),
      listSentUpdates: build.query<
        ListSentUpdatesApiResponse,
        ListSentUpdatesApiArg
      >({
        query: (queryArg) => ({
          url: `/sent-updates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["SentUpdates"],
      }),
      sendUpdate: build.mutation<SendUpdateApiResponse, SendUpdateApiArg>({
        query: (queryArg) => ({
          url: `/sent-updates`,
          method: "POST",
          body: queryArg.sendUpdateInput,
        }),
        invalidatesTags: ["SentUpdates"],
      }),
      getSentUpdate: build.query<GetSentUpdateApiResponse, GetSentUpdateApiArg>(
        {
          query: (queryArg) => ({ url: `/sent-updates/${queryArg.updateId}` }),
          providesTags: ["SentUpdates"],
        },
      ),
      listUpdateReceipts: build.query<
        ListUpdateReceiptsApiResponse,
        ListUpdateReceiptsApiArg
      >({
        query: (queryArg) => ({
          url: `/sent-updates/${queryArg.updateId}/receipts`,
          params: {
            status: queryArg.status,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["SentUpdates"],
      }),
      sendUpdateReminder: build.mutation<
        SendUpdateReminderApiResponse,
        SendUpdateReminderApiArg
      >({
        query: (queryArg) => ({
          url: `/sent-updates/${queryArg.updateId}/reminder`,
          method: "POST",
        }),
        invalidatesTags: ["SentUpdates"],
      }),
      withdrawUpdate: build.mutation<
        WithdrawUpdateApiResponse,
        WithdrawUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/sent-updates/${queryArg.updateId}/withdrawal`,
          method: "POST",
          body: queryArg.updateWithdrawalInput,
        }),
        invalidatesTags: ["SentUpdates", "Updates"],
      }),
      listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
        query: () => ({ url: `/sites` }),
        providesTags: ["Sites"],
      }),
      createSite: build.mutation<CreateSiteApiResponse, CreateSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites`,
          method: "POST",
          body: queryArg.createSiteInput,
        }),
        invalidatesTags: ["Sites"],
      }),
      updateSite: build.mutation<UpdateSiteApiResponse, UpdateSiteApiArg>({
        query: (queryArg) => ({
          url: `/sites/${queryArg.siteId}`,
          method: "PUT",
          body: queryArg.updateSiteInput,
        }),
        invalidatesTags: ["Sites"],
      }),
      getSitePoster: build.query<GetSitePosterApiResponse, GetSitePosterApiArg>(
        {
          query: (queryArg) => ({ url: `/sites/${queryArg.siteId}/poster` }),
          providesTags: ["Sites"],
        },
      ),
      rotateSiteCode: build.mutation<
        RotateSiteCodeApiResponse,
        RotateSiteCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/sites/${queryArg.siteId}/rotations`,
          method: "POST",
          body: queryArg.rotateSiteCodeInput,
        }),
        invalidatesTags: ["Sites"],
      }),
      listThreads: build.query<ListThreadsApiResponse, ListThreadsApiArg>({
        query: (queryArg) => ({
          url: `/threads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Threads"],
      }),
      countUnreadThreads: build.query<
        CountUnreadThreadsApiResponse,
        CountUnreadThreadsApiArg
      >({
        query: () => ({ url: `/threads/unread` }),
        providesTags: ["Threads"],
      }),
      getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
        query: (queryArg) => ({
          url: `/threads/${queryArg.contextType}/${queryArg.contextId}`,
        }),
        providesTags: ["Threads"],
      }),
      listThreadMessages: build.query<
        ListThreadMessagesApiResponse,
        ListThreadMessagesApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.contextType}/${queryArg.contextId}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["ThreadMessages"],
      }),
      postThreadMessage: build.mutation<
        PostThreadMessageApiResponse,
        PostThreadMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.contextType}/${queryArg.contextId}/messages`,
          method: "POST",
          body: queryArg.threadMessageInput,
        }),
        invalidatesTags: ["Threads", "ThreadMessages"],
      }),
      addThreadParticipants: build.mutation<
        AddThreadParticipantsApiResponse,
        AddThreadParticipantsApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.contextType}/${queryArg.contextId}/participants`,
          method: "POST",
          body: queryArg.threadParticipantsInput,
        }),
        invalidatesTags: ["Threads"],
      }),
      leaveThread: build.mutation<LeaveThreadApiResponse, LeaveThreadApiArg>({
        query: (queryArg) => ({
          url: `/threads/${queryArg.contextType}/${queryArg.contextId}/participants/me`,
          method: "DELETE",
        }),
        invalidatesTags: ["Threads"],
      }),
      markThreadRead: build.mutation<
        MarkThreadReadApiResponse,
        MarkThreadReadApiArg
      >({
        query: (queryArg) => ({
          url: `/threads/${queryArg.contextType}/${queryArg.contextId}/read`,
          method: "POST",
          body: queryArg.threadReadInput,
        }),
        invalidatesTags: ["Threads"],
      }),
      createTimeReport: build.mutation<
        CreateTimeReportApiResponse,
        CreateTimeReportApiArg
      >({
        query: (queryArg) => ({
          url: `/time-reports`,
          method: "POST",
          body: queryArg.timeReportInput,
        }),
        invalidatesTags: ["Timesheets"],
      }),
      resolveTimeReport: build.mutation<
        ResolveTimeReportApiResponse,
        ResolveTimeReportApiArg
      >({
        query: (queryArg) => ({
          url: `/time-reports/${queryArg.reportId}/resolution`,
          method: "POST",
          body: queryArg.timeReportResolutionInput,
        }),
        invalidatesTags: [
          "Timesheets",
          "Approvals",
          "Board",
          "Leave",
          "Payroll",
        ],
      }),
      listTimesheetApprovals: build.query<
        ListTimesheetApprovalsApiResponse,
        ListTimesheetApprovalsApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheet-approvals`,
          params: {
            isRejected: queryArg.isRejected,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Approvals"],
      }),
      approveCleanTimesheets: build.mutation<
        ApproveCleanTimesheetsApiResponse,
        ApproveCleanTimesheetsApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheet-approvals`,
          method: "POST",
          body: queryArg.bulkApprovalInput,
        }),
        invalidatesTags: [
          "Timesheets",
          "Approvals",
          "Board",
          "Leave",
          "Payroll",
        ],
      }),
      getPendingTimesheetCount: build.query<
        GetPendingTimesheetCountApiResponse,
        GetPendingTimesheetCountApiArg
      >({
        query: () => ({ url: `/timesheet-approvals/count` }),
        providesTags: ["Approvals"],
      }),
      submitTimesheet: build.mutation<
        SubmitTimesheetApiResponse,
        SubmitTimesheetApiArg
      >({
        query: (queryArg) => ({
          url: `/timesheets/${queryArg.weekStart}/submission`,
          method: "POST",
        }),
        invalidatesTags: ["Timesheets"],
      }),
      listReceivedUpdates: build.query<
        ListReceivedUpdatesApiResponse,
        ListReceivedUpdatesApiArg
      >({
        query: (queryArg) => ({
          url: `/updates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Updates"],
      }),
      getReceivedUpdate: build.query<
        GetReceivedUpdateApiResponse,
        GetReceivedUpdateApiArg
      >({
        query: (queryArg) => ({ url: `/updates/${queryArg.updateId}` }),
        providesTags: ["Updates"],
      }),
      acknowledgeUpdate: build.mutation<
        AcknowledgeUpdateApiResponse,
        AcknowledgeUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/updates/${queryArg.updateId}/acknowledgement`,
          method: "POST",
        }),
        invalidatesTags: ["Updates"],
      }),
      markUpdateRead: build.mutation<
        MarkUpdateReadApiResponse,
        MarkUpdateReadApiArg
      >({
        query: (queryArg) => ({
          url: `/updates/${queryArg.updateId}/reading`,
          method: "POST",
        }),
        invalidatesTags: ["Updates"],
      }),
      replyToUpdate: build.mutation<
        ReplyToUpdateApiResponse,
        ReplyToUpdateApiArg
      >({
        query: (queryArg) => ({
          url: `/updates/${queryArg.updateId}/reply`,
          method: "PUT",
          body: queryArg.updateReplyInput,
        }),
        invalidatesTags: ["Updates"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type CreateAccountApiResponse = /** status 200 OK */ SessionToken;
export type CreateAccountApiArg = {
  createAccountInput: CreateAccountInput;
};
export type ListAcknowledgementsApiResponse =
  /** status 200 OK */ Acknowledgement[];
export type ListAcknowledgementsApiArg = void;
export type AcknowledgeItemApiResponse = /** status 200 OK */ Acknowledgement;
export type AcknowledgeItemApiArg = {
  acknowledgementInput: AcknowledgementInput;
};
export type ListActivityEntriesApiResponse =
  /** status 200 OK */ PageActivityEntryDetail;
export type ListActivityEntriesApiArg = {
  /** team is every member whom the caller supervises. */
  scope?: "own" | "team";
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateActivityEntryApiResponse =
  /** status 200 OK */ ActivityEntryDetail[];
export type CreateActivityEntryApiArg = {
  createActivityEntryInput: CreateActivityEntryInput;
};
export type VoidActivityEntryApiResponse = /** status 200 OK */ Empty;
export type VoidActivityEntryApiArg = {
  entryId: string;
  voidActivityEntryInput: VoidActivityEntryInput;
};
export type ListActivityTypesApiResponse = /** status 200 OK */ ActivityType[];
export type ListActivityTypesApiArg = void;
export type CreateActivityTypeApiResponse = /** status 200 OK */ ActivityType;
export type CreateActivityTypeApiArg = {
  createActivityTypeInput: CreateActivityTypeInput;
};
export type UpdateActivityTypeApiResponse = /** status 200 OK */ ActivityType;
export type UpdateActivityTypeApiArg = {
  activityTypeId: string;
  updateActivityTypeInput: UpdateActivityTypeInput;
};
export type ListAreasApiResponse = /** status 200 OK */ Area[];
export type ListAreasApiArg = void;
export type CreateAreaApiResponse = /** status 200 OK */ Area;
export type CreateAreaApiArg = {
  createAreaInput: CreateAreaInput;
};
export type UpdateAreaApiResponse = /** status 200 OK */ Area;
export type UpdateAreaApiArg = {
  areaId: string;
  updateAreaInput: UpdateAreaInput;
};
export type ListPlansApiResponse = /** status 200 OK */ Plan[];
export type ListPlansApiArg = {
  areaId: string;
  from: string;
  to: string;
};
export type GetDayPlanApiResponse = /** status 200 OK */ DayPlan;
export type GetDayPlanApiArg = {
  areaId: string;
  date: string;
};
export type CreateAssignmentApiResponse = /** status 200 OK */ Assignment;
export type CreateAssignmentApiArg = {
  areaId: string;
  date: string;
  createAssignmentInput: CreateAssignmentInput;
};
export type CopyPlanApiResponse = /** status 200 OK */ Plan;
export type CopyPlanApiArg = {
  areaId: string;
  date: string;
  copyPlanInput: CopyPlanInput;
};
export type DiscardDraftPlanApiResponse = /** status 200 OK */ Plan;
export type DiscardDraftPlanApiArg = {
  areaId: string;
  date: string;
  planRevisionInput: PlanRevisionInput;
};
export type PublishPlanApiResponse = /** status 200 OK */ Plan;
export type PublishPlanApiArg = {
  areaId: string;
  date: string;
  planRevisionInput: PlanRevisionInput;
};
export type ListTeamAssignmentsApiResponse =
  /** status 200 OK */ AssignmentDetail[];
export type ListTeamAssignmentsApiArg = void;
export type UpdateAssignmentApiResponse = /** status 200 OK */ Assignment;
export type UpdateAssignmentApiArg = {
  assignmentId: string;
  updateAssignmentInput: UpdateAssignmentInput;
};
export type CancelAssignmentApiResponse = /** status 200 OK */ Plan;
export type CancelAssignmentApiArg = {
  assignmentId: string;
  cancelAssignmentInput: CancelAssignmentInput;
};
export type ListProductAvailabilityApiResponse =
  /** status 200 OK */ PageProductAvailability;
export type ListProductAvailabilityApiArg = {
  search?: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type BuildAvailabilityListApiResponse =
  /** status 200 OK */ AvailabilityList;
export type BuildAvailabilityListApiArg = {
  weekRange: WeekRange;
};
export type ExportAvailabilityListApiResponse = /** status 200 OK */ File;
export type ExportAvailabilityListApiArg = {
  weekRange: WeekRange;
};
export type GetAvailabilityApiResponse =
  /** status 200 OK */ WeekAvailability[];
export type GetAvailabilityApiArg = {
  productId: string;
  fromWeek: string;
  toWeek: string;
};
export type GetAvailabilityBreakdownApiResponse =
  /** status 200 OK */ AvailabilityBreakdown;
export type GetAvailabilityBreakdownApiArg = {
  productId: string;
  week: string;
};
export type IssueBadgesApiResponse = /** status 200 OK */ Badge[];
export type IssueBadgesApiArg = {
  issueBadgesInput: IssueBadgesInput;
};
export type RevokeBadgeApiResponse = /** status 200 OK */ Badge;
export type RevokeBadgeApiArg = {
  badgeId: string;
  revokeBadgeInput: RevokeBadgeInput;
};
export type ReverseBatchEventApiResponse =
  /** status 200 OK */ BatchEventResult;
export type ReverseBatchEventApiArg = {
  eventId: string;
  batchReversalInput: BatchReversalInput;
};
export type SyncBatchesApiResponse = /** status 200 OK */ BatchSyncPage;
export type SyncBatchesApiArg = {
  /** The cursor of the previous response. Absent for a full sync. */
  cursor?: string;
  limit?: number;
};
export type SearchBatchesApiResponse = /** status 200 OK */ PageBatchSummary;
export type SearchBatchesApiArg = {
  /** Words that must all occur in searchText. */
  q?: string;
  /** An exact code, such as a scanned barcode. */
  code?: string;
  productId?: string;
  locationId?: string;
  stage?: string;
  sownFrom?: string;
  sownTo?: string;
  status?: "active" | "empty" | "all";
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateBatchApiResponse = /** status 200 OK */ Batch;
export type CreateBatchApiArg = {
  createBatchInput: CreateBatchInput;
};
export type GetBatchApiResponse = /** status 200 OK */ BatchDetail;
export type GetBatchApiArg = {
  batchId: string;
};
export type UpdateBatchApiResponse = /** status 200 OK */ Batch;
export type UpdateBatchApiArg = {
  batchId: string;
  updateBatchInput: UpdateBatchInput;
};
export type GetBatchChangesApiResponse = /** status 200 OK */ BatchChanges;
export type GetBatchChangesApiArg = {
  batchId: string;
  baseUpdatedAt?: string;
};
export type ListBatchEventsApiResponse = /** status 200 OK */ PageBatchEvent;
export type ListBatchEventsApiArg = {
  batchId: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type RecordBatchEventApiResponse = /** status 200 OK */ BatchEventResult;
export type RecordBatchEventApiArg = {
  batchId: string;
  batchEventInput: BatchEventInput;
};
export type GetBatchLabourApiResponse = /** status 200 OK */ BatchLabour;
export type GetBatchLabourApiArg = {
  batchId: string;
};
export type GetBoardApiResponse = /** status 200 OK */ OnSiteBoard;
export type GetBoardApiArg = void;
export type RecordBriefingApiResponse = /** status 200 OK */ Acknowledgement[];
export type RecordBriefingApiArg = {
  briefingInput: BriefingInput;
};
export type GetClockStateApiResponse = /** status 200 OK */ ClockState;
export type GetClockStateApiArg = void;
export type RecordClockEventApiResponse = /** status 200 OK */ ClockEvent;
export type RecordClockEventApiArg = {
  clockEventInput: ClockEventInput;
};
export type ResolveClockFlagsApiResponse = /** status 200 OK */ ClockEvent;
export type ResolveClockFlagsApiArg = {
  eventId: string;
};
export type ListCommitmentsApiResponse =
  /** status 200 OK */ PageCommitmentSummary;
export type ListCommitmentsApiArg = {
  /** Defaults to every status with customerName, and to open without. */
  status?: "open" | "fulfilled" | "cancelled";
  type?: "commitment" | "reservation" | "order";
  productId?: string;
  customerName?: string;
  week?: string;
  /** Only commitments with an unresolved shortage alert. */
  isShort?: boolean;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateCommitmentsApiResponse =
  /** status 200 OK */ SavedCommitments;
export type CreateCommitmentsApiArg = {
  createCommitmentsInput: CreateCommitmentsInput;
};
export type GetCommitmentApiResponse = /** status 200 OK */ CommitmentDetail;
export type GetCommitmentApiArg = {
  commitmentId: string;
};
export type UpdateCommitmentApiResponse = /** status 200 OK */ SavedCommitments;
export type UpdateCommitmentApiArg = {
  commitmentId: string;
  updateCommitmentInput: UpdateCommitmentInput;
};
export type SetAllocationsApiResponse = /** status 200 OK */ SavedCommitments;
export type SetAllocationsApiArg = {
  commitmentId: string;
  allocationsInput: AllocationsInput;
};
export type CancelCommitmentApiResponse = /** status 200 OK */ SavedCommitments;
export type CancelCommitmentApiArg = {
  commitmentId: string;
  salesReasonInput: SalesReasonInput;
};
export type GetDeliveryApiResponse = /** status 200 OK */ Delivery;
export type GetDeliveryApiArg = {
  commitmentId: string;
};
export type DismissShortageApiResponse = /** status 200 OK */ SavedCommitments;
export type DismissShortageApiArg = {
  commitmentId: string;
};
export type ListCrewAcknowledgementsApiResponse =
  /** status 200 OK */ CrewAcknowledgement[];
export type ListCrewAcknowledgementsApiArg = void;
export type ListCrewsApiResponse = /** status 200 OK */ Crew[];
export type ListCrewsApiArg = void;
export type CreateCrewApiResponse = /** status 200 OK */ Crew;
export type CreateCrewApiArg = {
  createCrewInput: CreateCrewInput;
};
export type UpdateCrewApiResponse = /** status 200 OK */ Crew;
export type UpdateCrewApiArg = {
  crewId: string;
  updateCrewInput: UpdateCrewInput;
};
export type ListCropTermsApiResponse = /** status 200 OK */ CropTerms;
export type ListCropTermsApiArg = void;
export type CreateCropTermApiResponse = /** status 200 OK */ CropTerms;
export type CreateCropTermApiArg = {
  createTermInput: CreateTermInput;
};
export type UpdateCropTermApiResponse = /** status 200 OK */ CropTerms;
export type UpdateCropTermApiArg = {
  termId: string;
  updateTermInput: UpdateTermInput;
};
export type ListCustomersApiResponse = /** status 200 OK */ PageCustomer;
export type ListCustomersApiArg = {
  search?: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListDemandApiResponse = /** status 200 OK */ PageDemandRow;
export type ListDemandApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CreateDispatchApiResponse = /** status 200 OK */ Dispatch;
export type CreateDispatchApiArg = {
  createDispatchInput: CreateDispatchInput;
};
export type ReverseDispatchApiResponse = /** status 200 OK */ Dispatch;
export type ReverseDispatchApiArg = {
  dispatchId: string;
  salesReasonInput: SalesReasonInput;
};
export type ExportOrganizationApiResponse = /** status 200 OK */ File;
export type ExportOrganizationApiArg = {
  includesHistory?: boolean;
};
export type ListForecastsApiResponse = /** status 200 OK */ Forecast[];
export type ListForecastsApiArg = {
  productId: string;
};
export type SetForecastsApiResponse = /** status 200 OK */ Forecast[];
export type SetForecastsApiArg = {
  productId: string;
  forecastsInput: ForecastsInput;
};
export type ListHolidaysApiResponse = /** status 200 OK */ Holiday[];
export type ListHolidaysApiArg = {
  from: string;
  to: string;
};
export type CreateHolidayApiResponse = /** status 200 OK */ Holiday;
export type CreateHolidayApiArg = {
  createHolidayInput: CreateHolidayInput;
};
export type UpdateHolidayApiResponse = /** status 200 OK */ Holiday;
export type UpdateHolidayApiArg = {
  holidayId: string;
  updateHolidayInput: UpdateHolidayInput;
};
export type RunImportApiResponse = /** status 200 OK */ ImportSummary;
export type RunImportApiArg = {
  kind:
    | "members"
    | "products"
    | "locations"
    | "batches"
    | "forecasts"
    | "commitments";
  encoding?: "utf-8" | "windows-1252" | "windows-1250" | "windows-1251";
  sheet?: string;
  /** The field of each column. Absent accepts the proposal. */
  columns?: string[];
  /** Absent means day first, unless a date in the file can only be month first. */
  dateOrder?: "dayFirst" | "monthFirst";
  /** Read 1.250 as one and a quarter. */
  readsDecimals?: boolean;
  /** The year of weeks that have none. */
  weekYear?: number;
  defaultLocation?: string;
  /** Absent means this week, or none when the file has a column of ready weeks. */
  defaultReadyWeek?: string;
  /** New batches without a ready week get none. */
  clearsReadyWeek?: boolean;
  /** What new batches do to forecasts. Absent means reduce, unless the workbook has a sheet of forecasts. */
  forecasts?: "reduce" | "keep";
  skipsRefusedRows?: boolean;
  body: {
    /** filename of the file being uploaded */
    filename?: Blob;
    /** general purpose name for multipart form value */
    name?: string;
  };
};
export type PreviewImportApiResponse = /** status 200 OK */ ImportSummary;
export type PreviewImportApiArg = {
  kind:
    | "members"
    | "products"
    | "locations"
    | "batches"
    | "forecasts"
    | "commitments";
  encoding?: "utf-8" | "windows-1252" | "windows-1250" | "windows-1251";
  sheet?: string;
  /** The field of each column. Absent accepts the proposal. */
  columns?: string[];
  /** Absent means day first, unless a date in the file can only be month first. */
  dateOrder?: "dayFirst" | "monthFirst";
  /** Read 1.250 as one and a quarter. */
  readsDecimals?: boolean;
  /** The year of weeks that have none. */
  weekYear?: number;
  defaultLocation?: string;
  /** Absent means this week, or none when the file has a column of ready weeks. */
  defaultReadyWeek?: string;
  /** New batches without a ready week get none. */
  clearsReadyWeek?: boolean;
  /** What new batches do to forecasts. Absent means reduce, unless the workbook has a sheet of forecasts. */
  forecasts?: "reduce" | "keep";
  skipsRefusedRows?: boolean;
  body: {
    /** filename of the file being uploaded */
    filename?: Blob;
    /** general purpose name for multipart form value */
    name?: string;
  };
};
export type BuildImportTemplateApiResponse = /** status 200 OK */ File;
export type BuildImportTemplateApiArg = {
  kind:
    | "members"
    | "products"
    | "locations"
    | "batches"
    | "forecasts"
    | "commitments";
};
export type InviteMembersApiResponse = /** status 200 OK */ Invitation[];
export type InviteMembersApiArg = {
  bulkInvitationInput: BulkInvitationInput;
};
export type PreviewInvitationApiResponse =
  /** status 200 OK */ InvitationPreview;
export type PreviewInvitationApiArg = {
  invitationCode: InvitationCode;
};
export type ListKnowledgeItemsApiResponse =
  /** status 200 OK */ KnowledgeItem[];
export type ListKnowledgeItemsApiArg = void;
export type CreateKnowledgeItemApiResponse = /** status 200 OK */ KnowledgeItem;
export type CreateKnowledgeItemApiArg = {
  createKnowledgeItemInput: CreateKnowledgeItemInput;
};
export type UpdateKnowledgeItemApiResponse = /** status 200 OK */ KnowledgeItem;
export type UpdateKnowledgeItemApiArg = {
  itemId: string;
  updateKnowledgeItemInput: UpdateKnowledgeItemInput;
};
export type ListItemAcknowledgementsApiResponse =
  /** status 200 OK */ Acknowledgement[];
export type ListItemAcknowledgementsApiArg = {
  itemId: string;
};
export type ArchiveKnowledgeItemApiResponse =
  /** status 200 OK */ KnowledgeItem;
export type ArchiveKnowledgeItemApiArg = {
  itemId: string;
  knowledgeArchivalInput: KnowledgeArchivalInput;
};
export type RestoreKnowledgeItemApiResponse =
  /** status 200 OK */ KnowledgeItem;
export type RestoreKnowledgeItemApiArg = {
  itemId: string;
};
export type ListKnowledgeRevisionsApiResponse =
  /** status 200 OK */ KnowledgeRevision[];
export type ListKnowledgeRevisionsApiArg = {
  itemId: string;
};
export type AdjustLeaveBalancesApiResponse =
  /** status 200 OK */ LeaveAdjustmentResult;
export type AdjustLeaveBalancesApiArg = {
  leaveAdjustmentInput: LeaveAdjustmentInput;
};
export type ListLeaveApprovalsApiResponse =
  /** status 200 OK */ PageLeaveRequestSummary;
export type ListLeaveApprovalsApiArg = {
  status?: "pending" | "approved";
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetPendingLeaveCountApiResponse =
  /** status 200 OK */ PendingLeaveCount;
export type GetPendingLeaveCountApiArg = void;
export type ListLeaveBalancesApiResponse =
  /** status 200 OK */ LeaveBalanceSummary[];
export type ListLeaveBalancesApiArg = {
  /** A member whom the caller supervises. Defaults to the caller. */
  memberId?: string;
};
export type ReverseLeaveAdjustmentApiResponse = /** status 200 OK */ Empty;
export type ReverseLeaveAdjustmentApiArg = {
  entryId: number;
  leaveReversalInput: LeaveReversalInput;
};
export type GetLeaveQuoteApiResponse = /** status 200 OK */ LeaveQuote;
export type GetLeaveQuoteApiArg = {
  /** A member whom the caller supervises. Defaults to the caller. */
  memberId?: string;
  leaveTypeId: string;
  from: string;
  to: string;
  partDayMin?: number;
};
export type ListLeaveRequestsApiResponse =
  /** status 200 OK */ PageLeaveRequestSummary;
export type ListLeaveRequestsApiArg = {
  /** A member whom the caller supervises. Defaults to the caller. */
  memberId?: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type RequestLeaveApiResponse = /** status 200 OK */ LeaveRequest;
export type RequestLeaveApiArg = {
  leaveRequestInput: LeaveRequestInput;
};
export type GetLeaveRequestApiResponse =
  /** status 200 OK */ LeaveRequestDetail;
export type GetLeaveRequestApiArg = {
  requestId: string;
};
export type ApproveLeaveRequestApiResponse = /** status 200 OK */ LeaveRequest;
export type ApproveLeaveRequestApiArg = {
  requestId: string;
};
export type CancelLeaveRequestApiResponse = /** status 200 OK */ LeaveRequest;
export type CancelLeaveRequestApiArg = {
  requestId: string;
  leaveReasonInput: LeaveReasonInput;
};
export type RejectLeaveRequestApiResponse = /** status 200 OK */ LeaveRequest;
export type RejectLeaveRequestApiArg = {
  requestId: string;
  leaveReasonInput: LeaveReasonInput;
};
export type ListLeaveTypesApiResponse = /** status 200 OK */ LeaveType[];
export type ListLeaveTypesApiArg = void;
export type CreateLeaveTypeApiResponse = /** status 200 OK */ LeaveType;
export type CreateLeaveTypeApiArg = {
  createLeaveTypeInput: CreateLeaveTypeInput;
};
export type UpdateLeaveTypeApiResponse = /** status 200 OK */ LeaveType;
export type UpdateLeaveTypeApiArg = {
  leaveTypeId: string;
  updateLeaveTypeInput: UpdateLeaveTypeInput;
};
export type ListMemberLeaveBalancesApiResponse =
  /** status 200 OK */ LeaveBalance[];
export type ListMemberLeaveBalancesApiArg = {
  leaveTypeId: string;
};
export type ListLeaveLedgerApiResponse =
  /** status 200 OK */ PageLeaveLedgerItem;
export type ListLeaveLedgerApiArg = {
  leaveTypeId: string;
  /** A member whom the caller supervises. Defaults to the caller. */
  memberId?: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ListLocationsApiResponse = /** status 200 OK */ Location[];
export type ListLocationsApiArg = void;
export type CreateLocationApiResponse = /** status 200 OK */ Location;
export type CreateLocationApiArg = {
  createLocationInput: CreateLocationInput;
};
export type UpdateLocationApiResponse = /** status 200 OK */ Location;
export type UpdateLocationApiArg = {
  locationId: string;
  updateLocationInput: UpdateLocationInput;
};
export type RestrictEntryApiResponse = /** status 200 OK */ Location;
export type RestrictEntryApiArg = {
  locationId: string;
  entryRestrictionInput: EntryRestrictionInput;
};
export type GetProfileApiResponse = /** status 200 OK */ Profile;
export type GetProfileApiArg = void;
export type ListRecentActivityEntriesApiResponse =
  /** status 200 OK */ ActivityEntryDetail[];
export type ListRecentActivityEntriesApiArg = void;
export type ChangeEmailApiResponse = /** status 200 OK */ Empty;
export type ChangeEmailApiArg = {
  changeEmailInput: ChangeEmailInput;
};
export type SetLanguageApiResponse = /** status 200 OK */ Empty;
export type SetLanguageApiArg = {
  languageInput: LanguageInput;
};
export type ListMembershipsApiResponse = /** status 200 OK */ MembershipList;
export type ListMembershipsApiArg = void;
export type AcceptInvitationApiResponse = /** status 200 OK */ SessionToken;
export type AcceptInvitationApiArg = {
  invitationCode: InvitationCode;
};
export type SelectOrganizationApiResponse = /** status 200 OK */ SessionToken;
export type SelectOrganizationApiArg = {
  organizationSelection: OrganizationSelection;
};
export type ChangePasswordApiResponse = /** status 200 OK */ Empty;
export type ChangePasswordApiArg = {
  changePasswordInput: ChangePasswordInput;
};
export type GetScheduleApiResponse = /** status 200 OK */ MemberSchedule;
export type GetScheduleApiArg = void;
export type MarkPlanChangesSeenApiResponse = /** status 200 OK */ Empty;
export type MarkPlanChangesSeenApiArg = {
  seenPlanChangesInput: SeenPlanChangesInput;
};
export type SignOutApiResponse = /** status 200 OK */ Empty;
export type SignOutApiArg = void;
export type UploadPhotoApiResponse = /** status 200 OK */ Photo;
export type UploadPhotoApiArg = {
  body: {
    clientId: string;
    file: Blob;
    scope: "crop" | "knowledge";
  };
};
export type DownloadPhotoApiResponse = /** status 200 OK */ Blob;
export type DownloadPhotoApiArg = {
  key: string;
  size?: "full" | "thumbnail";
};
export type ListColleaguesApiResponse = /** status 200 OK */ Colleague[];
export type ListColleaguesApiArg = void;
export type CreateMemberApiResponse = /** status 200 OK */ Member;
export type CreateMemberApiArg = {
  createMemberInput: CreateMemberInput;
};
export type GetMemberApiResponse = /** status 200 OK */ MemberDetail;
export type GetMemberApiArg = {
  memberId: string;
};
export type UpdateMemberApiResponse = /** status 200 OK */ Member;
export type UpdateMemberApiArg = {
  memberId: string;
  memberInput: MemberInput;
};
export type CorrectClockEventsApiResponse =
  /** status 200 OK */ ClockCorrection;
export type CorrectClockEventsApiArg = {
  memberId: string;
  clockCorrectionInput: ClockCorrectionInput;
};
export type RecordCrewClockEventApiResponse = /** status 200 OK */ ClockEvent;
export type RecordCrewClockEventApiArg = {
  memberId: string;
  crewClockEventInput: CrewClockEventInput;
};
export type DeactivateMemberApiResponse = /** status 200 OK */ Member;
export type DeactivateMemberApiArg = {
  memberId: string;
  deactivationInput: DeactivationInput;
};
export type InviteMemberApiResponse = /** status 200 OK */ Invitation;
export type InviteMemberApiArg = {
  memberId: string;
  invitationInput: InvitationInput;
};
export type RecordLeaveApiResponse = /** status 200 OK */ LeaveRequest;
export type RecordLeaveApiArg = {
  memberId: string;
  leaveRequestInput: LeaveRequestInput;
};
export type ReactivateMemberApiResponse = /** status 200 OK */ Member;
export type ReactivateMemberApiArg = {
  memberId: string;
  reactivationInput: ReactivationInput;
};
export type ListTimesheetsApiResponse = /** status 200 OK */ PageTimesheet;
export type ListTimesheetsApiArg = {
  memberId: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetTimesheetApiResponse = /** status 200 OK */ TimesheetDetail;
export type GetTimesheetApiArg = {
  memberId: string;
  /** Any date of the week. */
  weekStart: string;
};
export type ApproveTimesheetApiResponse = /** status 200 OK */ Empty;
export type ApproveTimesheetApiArg = {
  memberId: string;
  /** Any date of the week. */
  weekStart: string;
  timesheetApprovalInput: TimesheetApprovalInput;
};
export type RejectTimesheetApiResponse = /** status 200 OK */ Empty;
export type RejectTimesheetApiArg = {
  memberId: string;
  /** Any date of the week. */
  weekStart: string;
  timesheetRejectionInput: TimesheetRejectionInput;
};
export type ListNotificationsApiResponse =
  /** status 200 OK */ PageNotification;
export type ListNotificationsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type MarkNotificationsReadApiResponse = /** status 200 OK */ Empty;
export type MarkNotificationsReadApiArg = {
  readNotificationsInput: ReadNotificationsInput;
};
export type CountUnreadNotificationsApiResponse =
  /** status 200 OK */ UnreadNotifications;
export type CountUnreadNotificationsApiArg = void;
export type ShowSignInPageApiResponse = unknown;
export type ShowSignInPageApiArg = void;
export type ExchangeAuthorizationCodeApiResponse = unknown;
export type ExchangeAuthorizationCodeApiArg = void;
export type ListOnboardingItemsApiResponse =
  /** status 200 OK */ OnboardingItem[];
export type ListOnboardingItemsApiArg = void;
export type ReplaceOnboardingItemsApiResponse =
  /** status 200 OK */ OnboardingItem[];
export type ReplaceOnboardingItemsApiArg = {
  onboardingInput: OnboardingInput;
};
export type CompleteOnboardingItemApiResponse =
  /** status 200 OK */ OnboardingItem[];
export type CompleteOnboardingItemApiArg = {
  itemId: string;
};
export type ListStarterProgressApiResponse =
  /** status 200 OK */ StarterProgress[];
export type ListStarterProgressApiArg = void;
export type CountOpenUpdatesApiResponse = /** status 200 OK */ OpenUpdateCount;
export type CountOpenUpdatesApiArg = void;
export type UpdateOrganizationApiResponse = /** status 200 OK */ Organization;
export type UpdateOrganizationApiArg = {
  settingsInput: SettingsInput;
};
export type GetSetupProgressApiResponse = /** status 200 OK */ SetupProgress;
export type GetSetupProgressApiArg = void;
export type ExportPayrollApiResponse = /** status 200 OK */ File;
export type ExportPayrollApiArg = {
  payrollExportInput: PayrollExportInput;
};
export type ListPayrollPeriodsApiResponse =
  /** status 200 OK */ PagePayrollPeriod;
export type ListPayrollPeriodsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type MarkPayrollPaidApiResponse = /** status 200 OK */ PayrollPeriod;
export type MarkPayrollPaidApiArg = {
  payrollPaymentInput: PayrollPaymentInput;
};
export type VoidPayrollPeriodApiResponse = /** status 200 OK */ PayrollPeriod;
export type VoidPayrollPeriodApiArg = {
  periodId: string;
  payrollVoidInput: PayrollVoidInput;
};
export type GetPayrollStatementApiResponse =
  /** status 200 OK */ PayrollStatement;
export type GetPayrollStatementApiArg = {
  from: string;
  to: string;
};
export type ListProductsApiResponse = /** status 200 OK */ Product[];
export type ListProductsApiArg = void;
export type CreateProductApiResponse = /** status 200 OK */ Product;
export type CreateProductApiArg = {
  createProductInput: CreateProductInput;
};
export type UpdateProductApiResponse = /** status 200 OK */ Product;
export type UpdateProductApiArg = {
  productId: string;
  updateProductInput: UpdateProductInput;
};
export type GetBatchForecastApiResponse = /** status 200 OK */ BatchForecast;
export type GetBatchForecastApiArg = {
  productId: string;
  week: string;
};
export type GetOutputReportApiResponse = /** status 200 OK */ ActivityOutput[];
export type GetOutputReportApiArg = {
  from: string;
  to: string;
};
export type GetStockReportApiResponse = /** status 200 OK */ StockReport;
export type GetStockReportApiArg = {
  date: string;
};
export type GetStockChangeReportApiResponse =
  /** status 200 OK */ StockChangeReport;
export type GetStockChangeReportApiArg = {
  from: string;
  to: string;
  kind: "loss" | "adjust";
  groupBy: "reason" | "product" | "location";
};
export type ExportStockReportApiResponse = /** status 200 OK */ File;
export type ExportStockReportApiArg = {
  date: string;
};
export type ListReviewListsApiResponse = /** status 200 OK */ PageReviewList;
export type ListReviewListsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
  /** Lists the completed and cancelled lists, latest first, instead of the open ones by due date. */
  isClosed?: boolean;
};
export type CreateReviewListApiResponse = /** status 200 OK */ ReviewList;
export type CreateReviewListApiArg = {
  createReviewListInput: CreateReviewListInput;
};
export type GetReviewListApiResponse = /** status 200 OK */ ReviewListDetail;
export type GetReviewListApiArg = {
  reviewListId: string;
};
export type CancelReviewListApiResponse = /** status 200 OK */ ReviewList;
export type CancelReviewListApiArg = {
  reviewListId: string;
  cancelReviewListInput: CancelReviewListInput;
};
export type MarkReviewItemApiResponse = /** status 200 OK */ ReviewItem;
export type MarkReviewItemApiArg = {
  reviewListId: string;
  reviewMarkInput: ReviewMarkInput;
};
export type GetRosterApiResponse = /** status 200 OK */ Roster;
export type GetRosterApiArg = void;
export type ListSentUpdatesApiResponse = /** status 200 OK */ PageUpdate;
export type ListSentUpdatesApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type SendUpdateApiResponse = /** status 200 OK */ Update;
export type SendUpdateApiArg = {
  sendUpdateInput: SendUpdateInput;
};
export type GetSentUpdateApiResponse = /** status 200 OK */ Update;
export type GetSentUpdateApiArg = {
  updateId: string;
};
export type ListUpdateReceiptsApiResponse =
  /** status 200 OK */ PageUpdateReceipt;
export type ListUpdateReceiptsApiArg = {
  updateId: string;
  /** Done means acknowledged where that is required, and read otherwise. */
  status: "missing" | "done" | "replied";
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type SendUpdateReminderApiResponse = /** status 200 OK */ Update;
export type SendUpdateReminderApiArg = {
  updateId: string;
};
export type WithdrawUpdateApiResponse = /** status 200 OK */ Update;
export type WithdrawUpdateApiArg = {
  updateId: string;
  updateWithdrawalInput: UpdateWithdrawalInput;
};
export type ListSitesApiResponse = /** status 200 OK */ Site[];
export type ListSitesApiArg = void;
export type CreateSiteApiResponse = /** status 200 OK */ Site;
export type CreateSiteApiArg = {
  createSiteInput: CreateSiteInput;
};
export type UpdateSiteApiResponse = /** status 200 OK */ Site;
export type UpdateSiteApiArg = {
  siteId: string;
  updateSiteInput: UpdateSiteInput;
};
export type GetSitePosterApiResponse = /** status 200 OK */ SitePoster;
export type GetSitePosterApiArg = {
  siteId: string;
};
export type RotateSiteCodeApiResponse = /** status 200 OK */ SitePoster;
export type RotateSiteCodeApiArg = {
  siteId: string;
  rotateSiteCodeInput: RotateSiteCodeInput;
};
export type ListThreadsApiResponse = /** status 200 OK */ PageThreadPreview;
export type ListThreadsApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type CountUnreadThreadsApiResponse = /** status 200 OK */ UnreadThreads;
export type CountUnreadThreadsApiArg = void;
export type GetThreadApiResponse = /** status 200 OK */ ThreadDetail;
export type GetThreadApiArg = {
  contextType: "batch" | "location";
  contextId: string;
};
export type ListThreadMessagesApiResponse =
  /** status 200 OK */ PageThreadMessage;
export type ListThreadMessagesApiArg = {
  contextType: "batch" | "location";
  contextId: string;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type PostThreadMessageApiResponse = /** status 200 OK */ ThreadMessage;
export type PostThreadMessageApiArg = {
  contextType: "batch" | "location";
  contextId: string;
  threadMessageInput: ThreadMessageInput;
};
export type AddThreadParticipantsApiResponse = /** status 200 OK */ Empty;
export type AddThreadParticipantsApiArg = {
  contextType: "batch" | "location";
  contextId: string;
  threadParticipantsInput: ThreadParticipantsInput;
};
export type LeaveThreadApiResponse = /** status 200 OK */ Empty;
export type LeaveThreadApiArg = {
  contextType: "batch" | "location";
  contextId: string;
};
export type MarkThreadReadApiResponse = /** status 200 OK */ Empty;
export type MarkThreadReadApiArg = {
  contextType: "batch" | "location";
  contextId: string;
  threadReadInput: ThreadReadInput;
};
export type CreateTimeReportApiResponse = /** status 200 OK */ TimeReport;
export type CreateTimeReportApiArg = {
  timeReportInput: TimeReportInput;
};
export type ResolveTimeReportApiResponse = /** status 200 OK */ TimeReport;
export type ResolveTimeReportApiArg = {
  reportId: string;
  timeReportResolutionInput: TimeReportResolutionInput;
};
export type ListTimesheetApprovalsApiResponse =
  /** status 200 OK */ PageTimesheet;
export type ListTimesheetApprovalsApiArg = {
  isRejected?: boolean;
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type ApproveCleanTimesheetsApiResponse =
  /** status 200 OK */ BulkApproval;
export type ApproveCleanTimesheetsApiArg = {
  bulkApprovalInput: BulkApprovalInput;
};
export type GetPendingTimesheetCountApiResponse =
  /** status 200 OK */ PendingTimesheetCount;
export type GetPendingTimesheetCountApiArg = void;
export type SubmitTimesheetApiResponse = /** status 200 OK */ Empty;
export type SubmitTimesheetApiArg = {
  /** Any date of the week. */
  weekStart: string;
};
export type ListReceivedUpdatesApiResponse =
  /** status 200 OK */ PageReceivedUpdate;
export type ListReceivedUpdatesApiArg = {
  /** The nextCursor of the previous page. */
  cursor?: string;
  limit?: number;
};
export type GetReceivedUpdateApiResponse = /** status 200 OK */ ReceivedUpdate;
export type GetReceivedUpdateApiArg = {
  updateId: string;
};
export type AcknowledgeUpdateApiResponse = /** status 200 OK */ ReceivedUpdate;
export type AcknowledgeUpdateApiArg = {
  updateId: string;
};
export type MarkUpdateReadApiResponse = /** status 200 OK */ ReceivedUpdate;
export type MarkUpdateReadApiArg = {
  updateId: string;
};
export type ReplyToUpdateApiResponse = /** status 200 OK */ ReceivedUpdate;
export type ReplyToUpdateApiArg = {
  updateId: string;
  updateReplyInput: UpdateReplyInput;
};
export type SessionToken = {
  token: string;
};
export type Problem = {
  code:
    | "activity.end_before_start"
    | "activity.future_end"
    | "activity.overlap"
    | "activity.safety_required"
    | "activity.too_long"
    | "admin.inactive_member"
    | "admin.invalid_time_zone"
    | "admin.last_admin"
    | "admin.sales_needs_crop"
    | "admin.week_start_locked"
    | "auth.already_member"
    | "auth.invalid_invitation"
    | "auth.invalid_username"
    | "auth.password_too_long"
    | "auth.too_many_attempts"
    | "auth.username_taken"
    | "auth.wrong_password"
    | "clock.already_clocked_in"
    | "clock.empty_correction"
    | "clock.foreign_code"
    | "clock.future_time"
    | "clock.invalid_badge"
    | "clock.invalid_code"
    | "clock.not_clocked_in"
    | "clock.own_time"
    | "clock.unpaired_event"
    | "common.body_too_large"
    | "common.duplicate"
    | "common.forbidden"
    | "common.internal"
    | "common.invalid"
    | "common.invalid_week"
    | "common.not_found"
    | "common.required"
    | "common.too_high"
    | "common.too_long"
    | "common.too_low"
    | "common.too_short"
    | "common.unauthenticated"
    | "crop.already_reversed"
    | "crop.archived"
    | "crop.exceeds_quantity"
    | "crop.has_batches"
    | "crop.last_term"
    | "crop.not_reversible"
    | "crop.potted_too_early"
    | "crop.reason_required"
    | "crop.same_location"
    | "crop.same_product"
    | "crop.stale_batch"
    | "crop.superseded"
    | "hours.already_approved"
    | "hours.figures_changed"
    | "hours.future_date"
    | "hours.incomplete_shift"
    | "hours.not_submitted"
    | "hours.own_timesheet"
    | "hours.period_has_no_week"
    | "hours.period_in_future"
    | "hours.period_leaves_gap"
    | "hours.period_not_latest"
    | "hours.period_overlaps"
    | "hours.period_too_long"
    | "hours.timesheet_changed"
    | "knowledge.stale_edit"
    | "leave.after_deactivation"
    | "leave.already_decided"
    | "leave.deduction_over_balance"
    | "leave.duplicate_holiday"
    | "leave.end_before_start"
    | "leave.insufficient_balance"
    | "leave.no_working_time"
    | "leave.not_reversible"
    | "leave.nothing_to_deduct"
    | "leave.overlap"
    | "leave.part_day_on_range"
    | "leave.part_day_too_long"
    | "leave.range_too_long"
    | "leave.toil_required"
    | "leave.type_archived"
    | "leave.type_has_no_balance"
    | "media.storage_unavailable"
    | "media.too_many_pixels"
    | "media.unreadable"
    | "planner.already_published"
    | "planner.assignment_removed"
    | "planner.empty_plan"
    | "planner.nothing_to_copy"
    | "planner.source_not_earlier"
    | "planner.stale_assignment"
    | "planner.stale_plan"
    | "reports.invalid_period"
    | "reviewLists.cancelled"
    | "reviewLists.completed"
    | "reviewLists.due_in_past"
    | "reviewLists.no_batches"
    | "reviewLists.too_many_batches"
    | "sales.below_dispatched"
    | "sales.closed"
    | "sales.exceeds_allocation"
    | "sales.exceeds_batch"
    | "sales.exceeds_commitment"
    | "sales.mixed_deliveries"
    | "sales.wrong_product"
    | "transfer.ambiguous_record"
    | "transfer.archived_record"
    | "transfer.broken_quotes"
    | "transfer.different_name"
    | "transfer.different_product"
    | "transfer.empty_file"
    | "transfer.extra_cells"
    | "transfer.history_too_large"
    | "transfer.invalid_encoding"
    | "transfer.missing_columns"
    | "transfer.not_a_date"
    | "transfer.not_a_number"
    | "transfer.not_a_tag"
    | "transfer.not_a_week"
    | "transfer.not_an_allocation"
    | "transfer.not_seven_days"
    | "transfer.not_whole"
    | "transfer.own_admin_role"
    | "transfer.refused_rows"
    | "transfer.repeated_row"
    | "transfer.summary_row"
    | "transfer.too_many_columns"
    | "transfer.too_many_rows"
    | "transfer.too_many_stages"
    | "transfer.truncated_code"
    | "transfer.unknown_batch"
    | "transfer.unknown_choice"
    | "transfer.unknown_sku"
    | "transfer.unpacks_too_large"
    | "transfer.unsupported_file"
    | "updates.ack_not_requested"
    | "updates.no_recipients"
    | "updates.reply_not_allowed"
    | "updates.withdrawn";
  /** The request property that the problem is about. */
  field?: string;
  parameters?: {
    [key: string]: unknown;
  };
  status: number;
  /** English description for developers and logs. */
  title: string;
};
export type CreateAccountInput = {
  code: string;
  email?: string;
  password: string;
  username: string;
};
export type Acknowledgement = {
  at: string;
  /** The member, or the supervisor who gave the briefing. */
  enteredBy: string;
  enteredByName: string;
  itemId: string;
  memberId: string;
  version: number;
};
export type AcknowledgementInput = {
  /** By the device's clock. Defaults to now. */
  at?: string;
  clientId: string;
  /** The device's clock at this attempt, to correct its skew. */
  deviceNow?: string;
  itemId: string;
  version: number;
};
export type ActivityEntryDetail = {
  activityTypeId: string;
  assignmentId?: string;
  batchCode?: string;
  batchId?: string;
  clientId: string;
  /** The number of members who share the quantity. */
  crewSize: number;
  /** The local date of start. */
  date: string;
  end: string;
  enteredBy: string;
  id: string;
  /** The member was deactivated when the work was entered, and had not acknowledged a required instruction. */
  isSafetyMissing: boolean;
  /** The work was done under a safety instruction that has since been replaced. */
  isSafetyOutdated: boolean;
  locationId?: string;
  /** Of locationId, or else of the batch's location. */
  locationName?: string;
  memberId: string;
  note: string;
  /** With the product's size. */
  productName?: string;
  /** This member's share of the quantity entered. */
  qty?: number;
  start: string;
  voidReason?: string;
  voidedAt?: string;
  voidedBy?: string;
};
export type PageActivityEntryDetail = {
  items: ActivityEntryDetail[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type CreateActivityEntryInput = {
  activityTypeId: string;
  assignmentId?: string;
  batchId?: string;
  clientId: string;
  end: string;
  locationId?: string;
  /** Defaults to the caller. Others must be supervised by the caller. */
  memberIds?: string[];
  note?: string;
  /** For all the members together. */
  qty?: number;
  /** By item id, the versions of the safety items that the phone held. */
  safetyVersions?: {
    [key: string]: number;
  };
  start: string;
};
export type Empty = object;
export type VoidActivityEntryInput = {
  /** Also voids the entries that were logged together with this one. */
  includesCrew?: boolean;
  reason: string;
};
export type ActivityType = {
  archivedAt?: string;
  iconName: string;
  id: string;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  safetyItemIds: string[];
  unit: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type CreateActivityTypeInput = {
  clientId: string;
  iconName: string;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  safetyItemIds: string[];
  unit?: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type UpdateActivityTypeInput = {
  iconName: string;
  isArchived: boolean;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  safetyItemIds: string[];
  unit?: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type Area = {
  archivedAt?: string;
  id: string;
  name: string;
};
export type CreateAreaInput = {
  clientId: string;
  name: string;
};
export type UpdateAreaInput = {
  isArchived: boolean;
  name: string;
};
export type Plan = {
  areaId: string;
  date: string;
  id: string;
  publishedAt?: string;
  /** Counts every edit, a draft's too. */
  revision: number;
  status: "draft" | "published";
  /** 0 for a draft, 1 at publication, then one more per edit. */
  version: number;
};
export type PlanWarning = {
  kind:
    | "restricted_entry"
    | "inactive"
    | "leave"
    | "double_booking"
    | "part_day_leave"
    | "pending_leave"
    | "safety";
  memberIds: string[];
  /** The end of the restricted entry. */
  until?: string;
};
export type PlannedAssignment = {
  activityTypeId: string;
  batchCode?: string;
  batchId?: string;
  crewId?: string;
  crewName?: string;
  date: string;
  /** The quantity that all its members have logged. */
  doneQty: number;
  durationMin: number;
  id: string;
  locationId?: string;
  /** Of locationId, or else of the batch's location. */
  locationName?: string;
  memberIds: string[];
  note: string;
  planId: string;
  /** With the product's size. */
  productName?: string;
  revision: number;
  start: string;
  /** For all the members together. */
  targetQty?: number;
  warnings: PlanWarning[];
  /** The location that locationName names. */
  workLocationId?: string;
};
export type PlanMember = {
  availability: "unassigned" | "assigned" | "leave" | "day_off";
  memberId: string;
};
export type DayPlan = {
  assignments: PlannedAssignment[];
  /** The area's workers. */
  members: PlanMember[];
  /** The latest earlier date that has a plan. */
  previousDate?: string;
  revision: number;
  status: "draft" | "published";
  version: number;
};
export type Assignment = {
  activityTypeId: string;
  batchId?: string;
  crewId?: string;
  durationMin: number;
  id: string;
  locationId?: string;
  memberIds: string[];
  note: string;
  planId: string;
  revision: number;
  start: string;
  /** For all the members together. */
  targetQty?: number;
};
export type CreateAssignmentInput = {
  activityTypeId: string;
  batchId?: string;
  clientId: string;
  crewId?: string;
  durationMin: number;
  locationId?: string;
  /** When empty, the members of crewId. */
  memberIds: string[];
  note?: string;
  start: string;
  targetQty?: number;
};
export type CopyPlanInput = {
  baseRevision: number;
  clientId: string;
  fromDate: string;
};
export type PlanRevisionInput = {
  baseRevision: number;
};
export type AssignmentDetail = {
  activityTypeId: string;
  batchCode?: string;
  batchId?: string;
  crewId?: string;
  crewName?: string;
  date: string;
  /** The quantity that all its members have logged. */
  doneQty: number;
  durationMin: number;
  id: string;
  locationId?: string;
  /** Of locationId, or else of the batch's location. */
  locationName?: string;
  memberIds: string[];
  note: string;
  planId: string;
  /** With the product's size. */
  productName?: string;
  revision: number;
  start: string;
  /** For all the members together. */
  targetQty?: number;
  /** The location that locationName names. */
  workLocationId?: string;
};
export type UpdateAssignmentInput = {
  activityTypeId: string;
  baseRevision: number;
  batchId?: string;
  crewId?: string;
  durationMin: number;
  locationId?: string;
  /** When empty, the members of crewId. */
  memberIds: string[];
  note?: string;
  start: string;
  targetQty?: number;
};
export type CancelAssignmentInput = {
  baseRevision: number;
  /** Required once the plan is published. */
  reason?: string;
};
export type WeekAvailability = {
  available: number;
  forecast: number;
  ordered: number;
  otherWeekDemand: number;
  physical: number;
  reserved: number;
  week: string;
};
export type Product = {
  archivedAt?: string;
  botanicalName: string;
  iconName: string;
  id: string;
  name: string;
  size: string;
  sku: string;
  unitsPerTray?: number;
};
export type ProductAvailability = {
  /** In the current week. */
  available: number;
  /** The first week, from the current one, that is negative. */
  firstShortage?: WeekAvailability;
  /** The first later week that offers more. */
  nextIncrease?: WeekAvailability;
  product: Product;
};
export type PageProductAvailability = {
  items: ProductAvailability[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type AvailabilityListRow = {
  product: Product;
  /** One for each of the list's weeks. */
  quantities: number[];
};
export type AvailabilityList = {
  date: string;
  rows: AvailabilityListRow[];
  weeks: string[];
};
export type WeekRange = {
  fromWeek: string;
  toWeek: string;
};
export type File = {
  content: string;
  contentType: string;
  fileName: string;
};
export type StockBatch = {
  code: string;
  /** What is not allocated to any commitment. */
  freeQty: number;
  id: string;
  locationName: string;
  quantity: number;
  readyWeek?: string;
};
export type Commitment = {
  customerName: string;
  dispatchedQty: number;
  id: string;
  productId: string;
  qty: number;
  reference: string;
  status: "open" | "fulfilled" | "cancelled";
  type: "commitment" | "reservation" | "order";
  week: string;
};
export type CommitmentShare = {
  commitment: Commitment;
  qty: number;
};
export type AvailabilityBreakdown = {
  /** They add up to physical. */
  batches: StockBatch[];
  /** The open quantities of this week. */
  commitments: CommitmentShare[];
  figures: WeekAvailability;
  /** They add up to otherWeekDemand. */
  held: CommitmentShare[];
};
export type Badge = {
  id: string;
  issuedAt: string;
  memberId: string;
  revokedAt?: string;
};
export type IssueBadgesInput = {
  memberIds: string[];
};
export type RevokeBadgeInput = {
  reason: string;
};
export type Batch = {
  /** Plants assigned to commitments. */
  allocatedQty?: number;
  /** The batches that this one was split from, root first. */
  ancestorIds?: string[];
  code: string;
  id: string;
  /** The latest event other than a note. */
  lastEventId?: string;
  locationId: string;
  /** The latest photo. */
  photoKey?: string;
  pottedOn?: string;
  productId: string;
  quantity: number;
  readyWeek?: string;
  /** Rises with every change to the row, so a client can keep the newer of two copies. */
  revision: number;
  searchText: string;
  sownOn?: string;
  /** The id of a growth stage. */
  stage: string;
  /** Opaque to clients, which send it back as baseUpdatedAt. */
  updatedAt: string;
};
export type BatchEvent = {
  at: string;
  batchId: string;
  /** The batch's updatedAt after this event. */
  batchUpdatedAt: string;
  delta?: number;
  fromLocationId?: string;
  /** The request's clientId. */
  id: string;
  isPottingOn?: boolean;
  isReversed?: boolean;
  kind:
    | "create"
    | "loss"
    | "adjust"
    | "move"
    | "split"
    | "growth"
    | "note"
    | "dispatch"
    | "reversal";
  memberId: string;
  memberName: string;
  note?: string;
  photoKeys: string[];
  previousReadyWeek?: string;
  previousStage?: string;
  quantityAfter: number;
  readyWeek?: string;
  /** Free text, when no reasonId applies. */
  reason?: string;
  reasonId?: string;
  /** The other batch of a split. */
  relatedBatchId?: string;
  reversedEventId?: string;
  stage?: string;
  toLocationId?: string;
};
export type BatchEventResult = {
  batch: Batch;
  event: BatchEvent;
  /** The other batch of a split. */
  relatedBatch?: Batch;
};
export type BatchReversalInput = {
  clientId: string;
  reason: string;
};
export type BatchSyncPage = {
  /** Send it with the next request, now when hasMore and later otherwise. */
  cursor: string;
  hasMore: boolean;
  /** True on the first page of a full sync, whose pages replace the client's copy. */
  isReset: boolean;
  items: Batch[];
};
export type BatchSummary = {
  /** Plants assigned to commitments. */
  allocatedQty?: number;
  code: string;
  id: string;
  locationId: string;
  /** The latest photo. */
  photoKey?: string;
  productId: string;
  quantity: number;
  readyWeek?: string;
  /** The id of a growth stage. */
  stage: string;
};
export type PageBatchSummary = {
  items: BatchSummary[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type CreateBatchInput = {
  clientId: string;
  /** Generated when blank. */
  code?: string;
  /** True reduces the forecast of readyWeek. */
  isInForecast: boolean;
  locationId: string;
  pottedOn?: string;
  productId: string;
  quantity: number;
  readyWeek?: string;
  sownOn?: string;
  stage: string;
};
export type QuantityPoint = {
  at: string;
  quantity: number;
};
export type BatchDetail = {
  batch: Batch;
  quantityPoints: QuantityPoint[];
  /** The other batches that descend from the same root. */
  relatedBatches: Batch[];
};
export type UpdateBatchInput = {
  baseUpdatedAt: string;
  code: string;
  pottedOn?: string;
  sownOn?: string;
};
export type BatchChanges = {
  batch: Batch;
  events: BatchEvent[];
  /** Lets the device compare its own times with those of the events. */
  serverTime: string;
};
export type PageBatchEvent = {
  items: BatchEvent[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type PottingOnInput = {
  isInForecast: boolean;
  potCount: number;
  productId: string;
};
export type BatchEventInput = {
  /** When it was entered on the phone. Defaults to now. */
  at?: string;
  /** The batch's updatedAt as the member saw it. A note needs none. */
  baseUpdatedAt?: string;
  /** The id of a split's child, generated by the phone. */
  childBatchId?: string;
  clientId: string;
  isReadyWeekCleared?: boolean;
  /** move takes the whole batch; split takes qty plants into a child batch. */
  kind: "loss" | "adjust" | "move" | "split" | "growth" | "note";
  note?: string;
  photoKeys?: string[];
  pottingOn?: PottingOnInput;
  /** Plants lost, the counted total, or plants split off. */
  qty?: number;
  /** Absent keeps the ready week. */
  readyWeek?: string;
  reason?: string;
  reasonId?: string;
  /** The device's time at this attempt to send, which corrects at for the skew of its clock. */
  sentAt?: string;
  /** Absent keeps the stage. */
  stage?: string;
  toLocationId?: string;
};
export type BatchLabour = {
  minutes: number;
  /** Absent when the batch is empty. */
  minutesPerPlant?: number;
};
export type FlaggedClockEvent = {
  at: string;
  /** The supervisor who recorded the event for the member. */
  enteredBy?: string;
  flags: ("late" | "skew" | "typed_time" | "retired_code" | "unpaired")[];
  id: string;
  kind: "in" | "out";
  /** Recorded without scanning a poster or badge. */
  manual: boolean;
  memberId: string;
  /** The time that the phone sent, when it differs from at. */
  rawAt?: string;
  /** Present when a correction added the event. */
  reason?: string;
  receivedAt: string;
  /** When a supervisor accepted the event's flags. */
  resolvedAt?: string;
  resolvedBy?: string;
  /** The time of its shift's first event, which decides the timesheet that holds it. */
  shiftStartAt: string;
  siteId?: string;
  voidReason?: string;
  voidedAt?: string;
  voidedBy?: string;
};
export type OverdueReviewList = {
  doneCount: number;
  id: string;
  itemCount: number;
  name: string;
};
export type BoardAttention = {
  /** Other members' unresolved events, newest first. */
  flaggedEvents: FlaggedClockEvent[];
  overdueReviewLists: OverdueReviewList[];
  pendingLeaveCount: number;
  pendingTimesheetCount: number;
};
export type BoardLeave = {
  lastDate: string;
  partDayMin?: number;
};
export type BoardWork = {
  activityName: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  endAt: string;
  /** False for an assignment, which the member may not be following. */
  isLogged: boolean;
  locationName?: string;
  startAt: string;
};
export type BoardMember = {
  areaId?: string;
  /** The event that began the open shift. */
  clockInId?: string;
  clockedInAt?: string;
  displayName: string;
  leave?: BoardLeave;
  manual: boolean;
  memberId: string;
  siteId?: string;
  /** The work nearest to generatedAt; in notIn, the first assignment. */
  work?: BoardWork;
};
export type OnSiteBoard = {
  attention: BoardAttention;
  generatedAt: string;
  /** Planned for today, without a clock event today. */
  notIn: BoardMember[];
  onLeave: BoardMember[];
  onSite: BoardMember[];
  /** Clocked in for over 14 hours. They do not count as on site. */
  overdueShifts: BoardMember[];
};
export type BriefingInput = {
  /** By the device's clock. Defaults to now. */
  at?: string;
  clientId: string;
  /** The device's clock at this attempt, to correct its skew. */
  deviceNow?: string;
  itemId: string;
  memberIds: string[];
  version: number;
};
export type ClockEvent = {
  at: string;
  /** The supervisor who recorded the event for the member. */
  enteredBy?: string;
  flags: ("late" | "skew" | "typed_time" | "retired_code" | "unpaired")[];
  id: string;
  kind: "in" | "out";
  /** Recorded without scanning a poster or badge. */
  manual: boolean;
  memberId: string;
  /** The time that the phone sent, when it differs from at. */
  rawAt?: string;
  /** Present when a correction added the event. */
  reason?: string;
  receivedAt: string;
  /** When a supervisor accepted the event's flags. */
  resolvedAt?: string;
  resolvedBy?: string;
  siteId?: string;
  voidReason?: string;
  voidedAt?: string;
  voidedBy?: string;
};
export type ClockState = {
  /** This week's events and the one before them, in order. */
  events: ClockEvent[];
};
export type ClockEventInput = {
  at: string;
  clientId: string;
  /** The scanned site code. Without it the event is manual. */
  code?: string;
  /** A person typed the time, so it is not corrected for skew. */
  isTyped?: boolean;
  kind: "in" | "out";
  /** The device's time at this attempt to send. */
  sentAt: string;
};
export type CommitmentSummary = {
  allocatedQty: number;
  customerName: string;
  dispatchedQty: number;
  id: string;
  isOverdue: boolean;
  /** The part of allocatedQty that is not ready by the delivery week. */
  lateQty: number;
  /** Open, and not allocated. */
  outstandingQty: number;
  productId: string;
  qty: number;
  reference: string;
  /** Above 0 while a shortage alert is unresolved. */
  shortQty: number;
  status: "open" | "fulfilled" | "cancelled";
  type: "commitment" | "reservation" | "order";
  week: string;
};
export type PageCommitmentSummary = {
  items: CommitmentSummary[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type AvailabilityWarning = {
  productId: string;
  /** The deepest shortage in these weeks. */
  shortQty: number;
  weeks: string[];
};
export type SavedCommitments = {
  commitments: Commitment[];
  warnings: AvailabilityWarning[];
};
export type CommitmentLineInput = {
  productId: string;
  qty: number;
};
export type CreateCommitmentsInput = {
  clientId: string;
  customerName: string;
  lines: CommitmentLineInput[];
  reference?: string;
  type: "commitment" | "reservation" | "order";
  week: string;
};
export type AssignableBatch = {
  /** To this commitment. */
  allocatedQty: number;
  code: string;
  /** What is not allocated to any commitment. */
  freeQty: number;
  id: string;
  /** The batch is not ready by the delivery week. */
  isLate: boolean;
  locationName: string;
  /** The allocation after accepting the proposal. */
  proposedQty: number;
  quantity: number;
  readyWeek?: string;
};
export type CommitmentChange = {
  at: string;
  batchCode: string;
  cause?: "loss" | "count" | "potting_on" | "delay" | "reversal";
  id: number;
  isUnresolved: boolean;
  kind:
    | "create"
    | "quantity"
    | "week"
    | "type"
    | "customer"
    | "reference"
    | "cancel"
    | "assign"
    | "release"
    | "transfer"
    | "shortage"
    | "dispatch"
    | "reversal";
  memberName: string;
  /** Of the edited field. */
  previousValue: string;
  qty: number;
  reason: string;
  /** Of the edited field; the type for the kind create. */
  value: string;
};
export type CommitmentDetail = {
  /** Oldest first. Empty unless the commitment is open. */
  batches: AssignableBatch[];
  /** Newest first. */
  changes: CommitmentChange[];
  commitment: CommitmentSummary;
};
export type UpdateCommitmentInput = {
  customerName: string;
  qty: number;
  reference?: string;
  type: "commitment" | "reservation" | "order";
  week: string;
};
export type AllocationInput = {
  batchId: string;
  qty: number;
};
export type AllocationsInput = {
  allocations: AllocationInput[];
};
export type SalesReasonInput = {
  reason: string;
};
export type DeliveryNoteLine = {
  batchCode: string;
  /** The batch has been counted since, so a reversal leaves its quantity unchanged. */
  isCountedSince?: boolean;
  productId: string;
  qty: number;
};
export type DeliveryNote = {
  at: string;
  customerName: string;
  id: string;
  lines: DeliveryNoteLine[];
  memberId: string;
  /** Of the delivery note; consecutive in the organization. */
  number: number;
  reference: string;
  reversalReason?: string;
  reversedAt?: string;
  reversedBy?: string;
  week: string;
};
export type PickingLine = {
  batchCode: string;
  batchId: string;
  commitmentId: string;
  /** The batch is not ready by the delivery week. */
  isLate: boolean;
  locationCode: string;
  locationId: string;
  locationName: string;
  productId: string;
  qty: number;
};
export type Delivery = {
  commitments: CommitmentSummary[];
  /** Newest first. */
  dispatches: DeliveryNote[];
  /** The allocations, in location order. */
  pickingLines: PickingLine[];
};
export type CrewAcknowledgement = {
  itemId: string;
  memberIds: string[];
  version: number;
};
export type Crew = {
  archivedAt?: string;
  id: string;
  memberIds: string[];
  name: string;
};
export type CreateCrewInput = {
  clientId: string;
  memberIds: string[];
  name: string;
};
export type UpdateCrewInput = {
  isArchived: boolean;
  memberIds: string[];
  name: string;
};
export type BatchReason = {
  archivedAt?: string;
  id: string;
  kind: "loss" | "adjust";
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type GrowthStage = {
  archivedAt?: string;
  id: string;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type CropTerms = {
  reasons: BatchReason[];
  stages: GrowthStage[];
};
export type CreateTermInput = {
  clientId: string;
  kind: "stage" | "loss" | "adjust";
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type UpdateTermInput = {
  /** The new index in its list, which counts archived terms too. */
  index?: number;
  isArchived?: boolean;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type Customer = {
  name: string;
};
export type PageCustomer = {
  items: Customer[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type DemandRow = {
  allocatedQty: number;
  commitmentCount: number;
  isOverdue: boolean;
  openQty: number;
  outstandingQty: number;
  productId: string;
  week: string;
};
export type PageDemandRow = {
  items: DemandRow[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type Dispatch = {
  at: string;
  customerName: string;
  id: string;
  memberId: string;
  /** Of the delivery note; consecutive in the organization. */
  number: number;
  reference: string;
  reversalReason?: string;
  reversedAt?: string;
  reversedBy?: string;
  week: string;
};
export type Allocation = {
  batchId: string;
  commitmentId: string;
  qty: number;
};
export type CreateDispatchInput = {
  clientId: string;
  lines: Allocation[];
};
export type Forecast = {
  productId: string;
  qty: number;
  week: string;
};
export type ForecastWeekInput = {
  qty: number;
  week: string;
};
export type ForecastsInput = {
  weeks: ForecastWeekInput[];
};
export type Holiday = {
  date: string;
  id: string;
  name: string;
};
export type CreateHolidayInput = {
  clientId: string;
  date: string;
  name: string;
};
export type UpdateHolidayInput = {
  date: string;
  isArchived: boolean;
  name: string;
};
export type ImportAmbiguity = {
  readAs: string;
  value: string;
};
export type ImportAmbiguities = {
  date?: ImportAmbiguity;
  number?: ImportAmbiguity;
  week?: ImportAmbiguity;
};
export type ImportChange = {
  detail?: string;
  label: string;
  previousQty?: number;
  qty?: number;
  row: number;
  week?: string;
};
export type ImportChangeList = {
  count: number;
  items: ImportChange[];
};
export type ImportColumn = {
  example: string;
  field:
    | "area"
    | "assignedBatches"
    | "batchCode"
    | "botanicalName"
    | "contractHours"
    | "customer"
    | "ignored"
    | "language"
    | "lastName"
    | "location"
    | "locationCode"
    | "name"
    | "namesakeTag"
    | "payrollNumber"
    | "picture"
    | "pottedOn"
    | "product"
    | "quantity"
    | "readyWeek"
    | "reference"
    | "roles"
    | "size"
    | "sku"
    | "sownOn"
    | "stage"
    | "startDate"
    | "type"
    | "unitsPerTray"
    | "week"
    | "weekColumn"
    | "workingHours";
  header: string;
};
export type ImportRefusal = {
  column: string;
  problem: Problem;
  row: number;
  value: string;
};
export type ImportSummary = {
  ambiguities: ImportAmbiguities;
  changed: ImportChangeList;
  columns: ImportColumn[];
  created: ImportChangeList;
  createdMemberIds: string[];
  /** Present when a new batch has no location of its own. */
  defaultLocation?: string;
  /** The ready week that such a batch gets. */
  defaultReadyWeek?: string;
  /** The fields that a column can be mapped to. */
  fields: (
    | "area"
    | "assignedBatches"
    | "batchCode"
    | "botanicalName"
    | "contractHours"
    | "customer"
    | "ignored"
    | "language"
    | "lastName"
    | "location"
    | "locationCode"
    | "name"
    | "namesakeTag"
    | "payrollNumber"
    | "picture"
    | "pottedOn"
    | "product"
    | "quantity"
    | "readyWeek"
    | "reference"
    | "roles"
    | "size"
    | "sku"
    | "sownOn"
    | "stage"
    | "startDate"
    | "type"
    | "unitsPerTray"
    | "week"
    | "weekColumn"
    | "workingHours"
  )[];
  isMonthFirst: boolean;
  /** True when reducedForecasts is not applied. */
  keepsForecasts: boolean;
  /** Required fields without a column. No row is read until there are none. */
  missingFields: (
    | "area"
    | "assignedBatches"
    | "batchCode"
    | "botanicalName"
    | "contractHours"
    | "customer"
    | "ignored"
    | "language"
    | "lastName"
    | "location"
    | "locationCode"
    | "name"
    | "namesakeTag"
    | "payrollNumber"
    | "picture"
    | "pottedOn"
    | "product"
    | "quantity"
    | "readyWeek"
    | "reference"
    | "roles"
    | "size"
    | "sku"
    | "sownOn"
    | "stage"
    | "startDate"
    | "type"
    | "unitsPerTray"
    | "week"
    | "weekColumn"
    | "workingHours"
  )[];
  /** True when a new batch has no ready week of its own. */
  needsReadyWeek: boolean;
  newAreas: ImportChangeList;
  newLocations: ImportChangeList;
  /** Products that the rows name and that do not exist yet. */
  newProducts: ImportChangeList;
  newStages: ImportChangeList;
  reducedForecasts: ImportChangeList;
  refusals: ImportRefusal[];
  refusedCount: number;
  sheetName?: string;
  sheetNames: string[];
  unchangedCount: number;
};
export type Invitation = {
  code: string;
  displayName: string;
  expiresAt: string;
  language?: "en" | "es" | "nl" | "pl" | "ro" | "uk";
  mailStatus: "none" | "queued" | "failed";
  memberId: string;
};
export type BulkInvitationInput = {
  memberIds: string[];
};
export type InvitationPreview = {
  displayName: string;
  organizationName: string;
};
export type InvitationCode = {
  code: string;
};
export type KnowledgeItem = {
  archiveReason?: string;
  archivedAt?: string;
  /** A line may start with '# ' (heading), '- ' or '1. ' (list item), or '! ' (warning). */
  body: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  /** What the current version changed. */
  changeNote: string;
  iconName: string;
  id: string;
  isSafety: boolean;
  photoKeys: string[];
  /** Increments with every edit, corrections included. */
  revision: number;
  title: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  updatedAt: string;
  /** An acknowledgement counts for one version. */
  version: number;
};
export type CreateKnowledgeItemInput = {
  body: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  clientId: string;
  iconName?: string;
  isSafety: boolean;
  photoKeys?: string[];
  title: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type UpdateKnowledgeItemInput = {
  /** The revision that the editor showed. */
  baseRevision: number;
  body: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  changeNote?: string;
  iconName?: string;
  /** True ends every acknowledgement; false is a correction or a translation. */
  isNewVersion: boolean;
  isSafety: boolean;
  photoKeys?: string[];
  title: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type KnowledgeArchivalInput = {
  reason: string;
};
export type KnowledgeRevision = {
  at: string;
  authorId: string;
  body: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  changeNote: string;
  photoKeys: string[];
  revision: number;
  title: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  version: number;
};
export type LeaveAdjustmentResult = {
  memberCount: number;
  /** Negative for a deduction. */
  totalMin: number;
};
export type LeaveAdjustmentInput = {
  clientId: string;
  kind: "grant" | "correction" | "expiry" | "payout";
  leaveTypeId: string;
  memberIds: string[];
  /** The amount per member. Only a correction may be negative. */
  minutes?: number;
  /** Required for a correction. */
  note?: string;
  /** For an expiry or payout, instead of minutes: deducts whatever each balance has above this. */
  remainingMin?: number;
};
export type LeaveAbsence = {
  from: string;
  isPending: boolean;
  memberId: string;
  memberName: string;
  requestId: string;
  to: string;
};
export type LeaveRequestSummary = {
  /** For supervisors: the first 20 overlapping requests of colleagues in the member's areas. */
  absences: LeaveAbsence[];
  /** The number of colleagues with an overlapping request. */
  absentCount: number;
  /** The member's current balance. Absent for an unpaid type. */
  balanceMin?: number;
  cancellationReason: string;
  cancelledAt?: string;
  cancelledBy?: string;
  createdAt: string;
  createdBy: string;
  decidedAt?: string;
  deciderId?: string;
  from: string;
  id: string;
  leaveTypeId: string;
  memberId: string;
  memberName: string;
  /** The cost, fixed when the request was made. */
  minutes: number;
  partDayMin?: number;
  reason: string;
  rejectionReason: string;
  status: "pending" | "approved" | "rejected" | "cancelled";
  to: string;
  typeIconName: string;
  typeName: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type PageLeaveRequestSummary = {
  items: LeaveRequestSummary[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type PendingLeaveCount = {
  count: number;
};
export type LeaveType = {
  archivedAt?: string;
  iconName: string;
  id: string;
  isToil: boolean;
  /** An unpaid type needs no balance. */
  isUnpaid: boolean;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type LeaveBalanceSummary = {
  /** The balance directly after the latest grant; 0 without a grant. */
  grantedMin: number;
  leaveType: LeaveType;
  leaveTypeId: string;
  memberId: string;
  minutes: number;
  pendingMin: number;
};
export type LeaveReversalInput = {
  reason: string;
};
export type LeaveRequestDay = {
  date: string;
  minutes: number;
};
export type LeaveQuote = {
  /** The balance less pending requests. Absent for an unpaid type. */
  availableMin?: number;
  days: LeaveRequestDay[];
  /** The holidays that fall on the member's working days. */
  holidays: Holiday[];
  minutes: number;
  /** The problem that submitting would return. */
  refusal?: Problem;
};
export type LeaveRequest = {
  cancellationReason: string;
  cancelledAt?: string;
  cancelledBy?: string;
  createdAt: string;
  createdBy: string;
  decidedAt?: string;
  deciderId?: string;
  from: string;
  id: string;
  leaveTypeId: string;
  memberId: string;
  /** The cost, fixed when the request was made. */
  minutes: number;
  partDayMin?: number;
  reason: string;
  rejectionReason: string;
  status: "pending" | "approved" | "rejected" | "cancelled";
  to: string;
};
export type LeaveRequestInput = {
  clientId: string;
  from: string;
  leaveTypeId: string;
  partDayMin?: number;
  reason?: string;
  to: string;
};
export type LeaveRequestDetail = {
  /** For supervisors: the first 20 overlapping requests of colleagues in the member's areas. */
  absences: LeaveAbsence[];
  /** The number of colleagues with an overlapping request. */
  absentCount: number;
  /** The member's current balance. Absent for an unpaid type. */
  balanceMin?: number;
  canCancel: boolean;
  canDecide: boolean;
  cancellationReason: string;
  cancelledAt?: string;
  cancelledBy?: string;
  cancellerName: string;
  createdAt: string;
  createdBy: string;
  days: LeaveRequestDay[];
  decidedAt?: string;
  deciderId?: string;
  deciderName: string;
  from: string;
  id: string;
  leaveTypeId: string;
  memberId: string;
  memberName: string;
  /** The cost, fixed when the request was made. */
  minutes: number;
  partDayMin?: number;
  reason: string;
  rejectionReason: string;
  status: "pending" | "approved" | "rejected" | "cancelled";
  to: string;
  typeIconName: string;
  typeName: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type LeaveReasonInput = {
  /** Optional only when members cancel their own leave. */
  reason?: string;
};
export type CreateLeaveTypeInput = {
  clientId: string;
  iconName: string;
  isUnpaid: boolean;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type UpdateLeaveTypeInput = {
  iconName: string;
  isArchived: boolean;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type LeaveBalance = {
  /** The balance directly after the latest grant; 0 without a grant. */
  grantedMin: number;
  leaveTypeId: string;
  memberId: string;
  minutes: number;
};
export type LeaveLedgerItem = {
  actorName: string;
  at: string;
  /** The balance after this entry. */
  balanceMin: number;
  canReverse: boolean;
  /** The first date of the leave, the start of the week that earned time off in lieu, or the date of an adjustment. A reversal has the date of the entry that it reverses. */
  date: string;
  id: number;
  isReversed: boolean;
  kind:
    | "grant"
    | "leave"
    | "cancellation"
    | "toil"
    | "correction"
    | "expiry"
    | "payout"
    | "reversal";
  leaveTypeId: string;
  memberId: string;
  /** Negative for a deduction. */
  minutes: number;
  note: string;
  requestId?: string;
};
export type PageLeaveLedgerItem = {
  items: LeaveLedgerItem[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type Location = {
  archivedAt?: string;
  areaId: string;
  code: string;
  id: string;
  name: string;
  restrictedEntryNote?: string;
  restrictedEntryUntil?: string;
  /** The clientId of the entry that last set or lifted the restriction. */
  restrictionId?: string;
};
export type CreateLocationInput = {
  areaId: string;
  clientId: string;
  code: string;
  name: string;
};
export type UpdateLocationInput = {
  areaId: string;
  code: string;
  isArchived?: boolean;
  name: string;
};
export type EntryRestrictionInput = {
  /** When it was entered on the phone. Defaults to now. */
  at?: string;
  clientId: string;
  /** restrictedEntryUntil is the device's time plus a duration, so a slow device clock extends it. */
  isFromDuration?: boolean;
  note?: string;
  /** The restrictionId that the member saw. Any other restriction can only be extended. */
  replacedRestrictionId?: string;
  /** Absent to lift the restriction. */
  restrictedEntryUntil?: string;
  /** The device's time at this attempt to send, which corrects for the skew of its clock. */
  sentAt?: string;
};
export type Account = {
  email?: string;
  id: string;
  username: string;
};
export type Member = {
  active: boolean;
  areaIds: string[];
  contractMin?: number;
  displayName: string;
  id: string;
  language?: "en" | "es" | "nl" | "pl" | "ro" | "uk";
  orgId: string;
  payrollNumber: string;
  roles: ("worker" | "supervisor" | "sales" | "admin")[];
  startDate: string;
  userId?: string;
  /** Monday first. */
  workingMinutes: number[];
};
export type Organization = {
  defaultLanguage: "en" | "es" | "nl" | "pl" | "ro" | "uk";
  id: string;
  isWeekStartLocked: boolean;
  modules: ("time" | "leave" | "planning" | "crop" | "sales" | "knowledge")[];
  name: string;
  timeZone: string;
  /** 0 is Sunday. */
  weekStartsOn: number;
};
export type Profile = {
  account: Account;
  isNewStarter: boolean;
  member: Member;
  organization: Organization;
  permissions: (
    | "crop.administer"
    | "crop.manage"
    | "crop.read"
    | "crop.record"
    | "directory.read"
    | "inbox.use"
    | "knowledge.administer"
    | "knowledge.read"
    | "leave.administer"
    | "leave.manage"
    | "leave.request"
    | "organization.administer"
    | "planning.administer"
    | "planning.manage"
    | "planning.record"
    | "products.manage"
    | "profile.use"
    | "reports.read"
    | "sales.manage"
    | "staff.manage"
    | "time.administer"
    | "time.manage"
    | "time.record"
    | "today.use"
    | "updates.send"
  )[];
};
export type ChangeEmailInput = {
  currentPassword: string;
  email?: string;
};
export type LanguageInput = {
  language?: "en" | "es" | "nl" | "pl" | "ro" | "uk";
};
export type Membership = {
  memberId: string;
  orgId: string;
  organizationName: string;
  roles: ("worker" | "supervisor" | "sales" | "admin")[];
};
export type MembershipList = {
  account: Account;
  memberships: Membership[];
};
export type OrganizationSelection = {
  orgId: string;
};
export type ChangePasswordInput = {
  currentPassword: string;
  newPassword: string;
};
export type PlanChange = {
  activityTypeId: string;
  assignmentId: string;
  date: string;
  id: number;
  kind: "added" | "removed" | "rescheduled" | "edited";
  start: string;
  version: number;
};
export type MemberSchedule = {
  assignments: AssignmentDetail[];
  changes: PlanChange[];
};
export type SeenPlanChangesInput = {
  /** Later changes stay unseen. */
  lastChangeId: number;
};
export type Photo = {
  byteCount: number;
  contentType: string;
  /** The value to store in a record's photoKeys. */
  key: string;
};
export type Colleague = {
  active: boolean;
  areaIds: string[];
  displayName: string;
  hasAccount: boolean;
  id: string;
  roles: ("worker" | "supervisor" | "sales" | "admin")[];
  startDate: string;
};
export type CreateMemberInput = {
  areaIds: string[];
  clientId: string;
  contractMin?: number;
  displayName: string;
  language?: "en" | "es" | "nl" | "pl" | "ro" | "uk";
  payrollNumber?: string;
  roles: ("worker" | "supervisor" | "sales" | "admin")[];
  startDate: string;
  /** Monday first. Defaults to 480 from Monday to Friday. */
  workingMinutes?: number[];
};
export type MemberChange = {
  actorName: string;
  at: string;
  contractMin?: number;
  id: number;
  kind: "contract" | "deactivation" | "reactivation";
  reason: string;
};
export type MemberDetail = {
  changes: MemberChange[];
  invitationExpiresAt?: string;
  member: Member;
  username?: string;
};
export type MemberInput = {
  areaIds: string[];
  contractMin?: number;
  displayName: string;
  language?: "en" | "es" | "nl" | "pl" | "ro" | "uk";
  payrollNumber?: string;
  roles: ("worker" | "supervisor" | "sales" | "admin")[];
  startDate: string;
  /** Monday first. Defaults to 480 from Monday to Friday. */
  workingMinutes?: number[];
};
export type ClockCorrection = {
  /** The voided and the added events, in order. */
  events: ClockEvent[];
};
export type AddedClockEvent = {
  at: string;
  clientId: string;
  kind: "in" | "out";
};
export type ClockCorrectionInput = {
  addEvents: AddedClockEvent[];
  reason: string;
  voidEventIds: string[];
};
export type CrewClockEventInput = {
  at: string;
  /** The scanned badge. Without it the event is manual. */
  badgeId?: string;
  clientId: string;
  /** A person typed the time, so it is not corrected for skew. */
  isTyped?: boolean;
  kind: "in" | "out";
  /** The device's time at this attempt to send. */
  sentAt: string;
};
export type DeactivationInput = {
  reason: string;
};
export type InvitationInput = {
  email?: string;
};
export type ReactivationInput = {
  startDate: string;
};
export type Timesheet = {
  /** Stands until the next approval, whatever the status. */
  approvedMin?: number;
  /** Who last approved or rejected the sheet. */
  approverId?: string;
  /** The part of approvedMin that became time off in lieu. */
  bankedMin: number;
  /** Empty for a clean sheet. */
  issues: (
    | "unpaired"
    | "open_shift"
    | "long_shift"
    | "typed_time"
    | "open_report"
    | "changed"
  )[];
  /** Events received late. */
  lateCount: number;
  /** Events recorded without a scan. */
  manualCount: number;
  memberId: string;
  plannedMin: number;
  /** Why it was rejected, or why approvedMin differs from recordedMin. */
  reason?: string;
  recordedMin: number;
  status: "open" | "submitted" | "approved" | "rejected";
  weekStart: string;
};
export type PageTimesheet = {
  items: Timesheet[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type TimesheetAbsence = {
  /** Absent for a holiday. */
  minutes?: number;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type ClockShift = {
  in?: ClockEvent;
  /** The in is the member's latest event. */
  isOpen: boolean;
  memberId: string;
  minutes: number;
  out?: ClockEvent;
  /** The local date of the first event. */
  workDate: string;
};
export type TimesheetDay = {
  absences: TimesheetAbsence[];
  date: string;
  plannedMin: number;
  recordedMin: number;
  shifts: ClockShift[];
  voidedEvents: ClockEvent[];
};
export type TimesheetEvent = {
  actorId: string;
  approvedMin?: number;
  at: string;
  id: number;
  kind: "submitted" | "approved" | "rejected" | "changed";
  reason: string;
};
export type TimeReport = {
  createdAt: string;
  date: string;
  id: string;
  kind: "missing_in" | "missing_out" | "wrong_time" | "missing_shift";
  memberId: string;
  message: string;
  reply: string;
  resolvedAt?: string;
  resolverId?: string;
};
export type TimesheetDetail = {
  /** Approved minutes above it are banked. Absent when the week earns no time off in lieu. */
  contractMin?: number;
  days: TimesheetDay[];
  /** Newest first. */
  history: TimesheetEvent[];
  reports: TimeReport[];
  timesheet: Timesheet;
};
export type TimesheetApprovalInput = {
  approvedMin: number;
  /** Required when approvedMin differs from recordedMin. */
  reason?: string;
  /** The total that the approver saw. */
  recordedMin: number;
};
export type TimesheetRejectionInput = {
  reason: string;
};
export type Notification = {
  createdAt: string;
  id: number;
  kind:
    | "clock.corrected"
    | "discussions.added"
    | "hours.adjusted"
    | "hours.approved"
    | "hours.rejected"
    | "hours.reported"
    | "hours.resolved"
    | "knowledge.new_version"
    | "leave.approved"
    | "leave.cancelled"
    | "leave.recorded"
    | "leave.rejected"
    | "leave.requested"
    | "leave.withdrawn"
    | "planner.changed"
    | "planner.published"
    | "reviewLists.assigned"
    | "reviewLists.completed"
    | "sales.shortage"
    | "updates.reminder"
    | "updates.reply";
  parameters: {
    [key: string]: unknown;
  };
  readAt?: string;
};
export type PageNotification = {
  items: Notification[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type ReadNotificationsInput = {
  id: number;
  /** Also marks every notification that is listed below it. */
  includesEarlier?: boolean;
};
export type UnreadNotifications = {
  /** At most 100. */
  count: number;
};
export type OnboardingItem = {
  /** For a safety item, when its current version was acknowledged. */
  doneAt?: string;
  id: string;
  knowledgeItemId: string;
  order: number;
};
export type OnboardingInput = {
  /** In checklist order. */
  knowledgeItemIds: string[];
};
export type StarterProgress = {
  displayName: string;
  doneCount: number;
  memberId: string;
  startDate: string;
};
export type OpenUpdateCount = {
  /** At most 100. */
  count: number;
};
export type SettingsInput = {
  defaultLanguage: "en" | "es" | "nl" | "pl" | "ro" | "uk";
  modules: ("time" | "leave" | "planning" | "crop" | "sales" | "knowledge")[];
  name: string;
  timeZone: string;
  weekStartsOn: number;
};
export type SetupProgress = {
  hasArea: boolean;
  hasBatch: boolean;
  hasColleague: boolean;
  hasKnowledgeItem: boolean;
  hasLeaveGrant: boolean;
  hasSite: boolean;
};
export type PayrollExportInput = {
  /** The workbook holds the totals, the weeks and the days. */
  format: "xlsx" | "weeks_csv" | "days_csv";
  from: string;
  to: string;
};
export type PayrollPeriod = {
  from: string;
  id: string;
  paidAt: string;
  payableMin: number;
  payerId: string;
  to: string;
  voidReason: string;
  voidedAt?: string;
  voiderId?: string;
};
export type PagePayrollPeriod = {
  items: PayrollPeriod[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type PayrollPaymentInput = {
  /** From the statement that the admin saw. */
  checksum: string;
  clientId: string;
  from: string;
  to: string;
};
export type PayrollVoidInput = {
  reason: string;
};
export type PayrollLeaveType = {
  id: string;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type PayrollAmounts = {
  approvedMin: number;
  bankedMin: number;
  holidayMin: number;
  /** By leave type id. */
  leaveMin: {
    [key: string]: number;
  };
  /** approvedMin less bankedMin. */
  payableMin: number;
  /** By leave type id. */
  payoutMin: {
    [key: string]: number;
  };
  recordedMin: number;
};
export type PayrollWeek = {
  amounts: PayrollAmounts;
  /** The amounts are the difference from what an earlier period paid. */
  isAdjustment: boolean;
  weekStart: string;
};
export type PayrollMember = {
  active: boolean;
  displayName: string;
  id: string;
  payrollNumber: string;
  /** Adjustments included. */
  total: PayrollAmounts;
  weeks: PayrollWeek[];
};
export type UnapprovedWeek = {
  displayName: string;
  /** The figure of the earlier approval is counted. Otherwise nothing is. */
  hasEarlierApproval: boolean;
  memberId: string;
  weekStart: string;
};
export type PayrollStatement = {
  /** Identifies the amounts, for marking exactly these as paid. */
  checksum: string;
  /** The first date of the period's first week. */
  firstDate: string;
  /** The last date of the period's last week. */
  lastDate: string;
  leaveTypes: PayrollLeaveType[];
  members: PayrollMember[];
  /** Present when the period is paid. */
  period?: PayrollPeriod;
  total: PayrollAmounts;
  unapprovedWeeks: UnapprovedWeek[];
};
export type CreateProductInput = {
  botanicalName?: string;
  clientId: string;
  iconName?: string;
  name: string;
  size?: string;
  sku?: string;
  unitsPerTray?: number;
};
export type UpdateProductInput = {
  botanicalName?: string;
  iconName?: string;
  isArchived?: boolean;
  name: string;
  size?: string;
  sku?: string;
  unitsPerTray?: number;
};
export type BatchForecast = {
  qty: number;
};
export type ActivityOutput = {
  activityTypeId: string;
  iconName: string;
  minutes: number;
  name: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  qty: number;
  /** Per person-hour of the entries that have a quantity. */
  qtyPerHour?: number;
  unit: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type ProductStock = {
  batchCount: number;
  label: string;
  productId: string;
  quantity: number;
};
export type StockReport = {
  products: ProductStock[];
  quantity: number;
};
export type StockChangeGroup = {
  delta: number;
  eventCount: number;
  label: string;
};
export type WeeklyStockChange = {
  delta: number;
  week: string;
};
export type StockChangeReport = {
  delta: number;
  groups: StockChangeGroup[];
  weeks: WeeklyStockChange[];
};
export type ReviewList = {
  cancelReason?: string;
  cancelledBy?: string;
  closedAt?: string;
  createdAt: string;
  createdBy: string;
  doneCount: number;
  dueOn?: string;
  id: string;
  itemCount: number;
  name: string;
  skippedCount: number;
  status: "open" | "completed" | "cancelled";
};
export type PageReviewList = {
  items: ReviewList[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type CreateReviewListInput = {
  batchIds?: string[];
  clientId: string;
  dueOn?: string;
  /** Adds the active batches at these locations. */
  locationIds?: string[];
  /** The colleagues to notify. */
  memberIds?: string[];
  name: string;
};
export type ReviewItemDetail = {
  at?: string;
  batchCode: string;
  batchId: string;
  iconName: string;
  locationId: string;
  locationName: string;
  memberId?: string;
  /** With the size. */
  productName: string;
  quantity: number;
  reviewListId: string;
  status: "open" | "done" | "skipped";
  /** Rises with each change, so a client can keep the newer of two copies. */
  version: number;
};
export type ReviewListDetail = {
  cancelReason?: string;
  cancelledBy?: string;
  closedAt?: string;
  createdAt: string;
  createdBy: string;
  doneCount: number;
  dueOn?: string;
  id: string;
  itemCount: number;
  items: ReviewItemDetail[];
  name: string;
  skippedCount: number;
  status: "open" | "completed" | "cancelled";
};
export type CancelReviewListInput = {
  reason: string;
};
export type ReviewItem = {
  at?: string;
  batchId: string;
  memberId?: string;
  reviewListId: string;
  status: "open" | "done" | "skipped";
  /** Rises with each change, so a client can keep the newer of two copies. */
  version: number;
};
export type ReviewMarkInput = {
  /** The device's time when the member marked the batch. */
  at: string;
  batchId: string;
  clientId: string;
  /** The device's time at this attempt. Only its distance from at counts, so a wrong clock does no harm. */
  sentAt: string;
  status: "open" | "done" | "skipped";
};
export type RosterCrew = {
  id: string;
  memberIds: string[];
  name: string;
};
export type RosterMember = {
  badgeId?: string;
  displayName: string;
  latestAt?: string;
  latestKind?: "in" | "out";
  memberId: string;
};
export type Roster = {
  crews: RosterCrew[];
  members: RosterMember[];
};
export type Update = {
  ackCount: number;
  allowsReply: boolean;
  body: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  createdAt: string;
  id: string;
  readCount: number;
  recipientCount: number;
  remindedAt?: string;
  replyCount: number;
  requiresAck: boolean;
  senderId: string;
  targetAreaIds: string[];
  targetRoles: ("worker" | "supervisor" | "sales" | "admin")[];
  title: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  withdrawalReason?: string;
  withdrawnAt?: string;
};
export type PageUpdate = {
  items: Update[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type SendUpdateInput = {
  allowsReply: boolean;
  body: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  clientId: string;
  requiresAck: boolean;
  /** Empty means every area; for a supervisor, each of their own. */
  targetAreaIds: string[];
  /** Empty means every role. */
  targetRoles: ("worker" | "supervisor" | "sales" | "admin")[];
  title: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
};
export type UpdateReceipt = {
  ackAt?: string;
  /** The member's name when the update was sent. */
  displayName: string;
  memberId: string;
  readAt?: string;
  repliedAt?: string;
  reply?: string;
  updateId: string;
};
export type PageUpdateReceipt = {
  items: UpdateReceipt[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type UpdateWithdrawalInput = {
  reason: string;
};
export type Site = {
  archivedAt?: string;
  areaId: string;
  id: string;
  name: string;
  rotatedAt?: string;
};
export type CreateSiteInput = {
  areaId: string;
  clientId: string;
  name: string;
};
export type UpdateSiteInput = {
  areaId: string;
  isArchived: boolean;
  name: string;
};
export type SitePoster = {
  code: string;
  site: Site;
};
export type RotateSiteCodeInput = {
  clientId: string;
};
export type ThreadPreview = {
  code: string;
  contextId: string;
  contextType: "batch" | "location";
  /** The picture of a batch's product. */
  iconName?: string;
  id: string;
  lastActivityAt: string;
  /** Absent while the thread has no message. */
  lastMemberName?: string;
  /** The start of the latest message. Absent for photos without text. */
  lastText?: string;
  /** A batch's product and size, or a location's name. */
  title: string;
  unreadCount: number;
};
export type PageThreadPreview = {
  items: ThreadPreview[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type UnreadThreads = {
  /** Threads with an unread message; at most 100. */
  count: number;
};
export type ThreadDetail = {
  code: string;
  /** The Socket.IO room. Absent until the thread is started. */
  externalId?: string;
  /** The picture of a batch's product. */
  iconName?: string;
  messageCount: number;
  participantIds: string[];
  /** A batch's product and size, or a location's name. */
  title: string;
  unreadCount: number;
};
export type ThreadMessage = {
  createdAt: string;
  id: string;
  memberId: string;
  memberName: string;
  photoKeys: string[];
  /** Counts from 1 in each thread. */
  sequence: number;
  text: string;
};
export type PageThreadMessage = {
  items: ThreadMessage[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type ThreadMessageInput = {
  clientId: string;
  photoKeys?: string[];
  text: string;
};
export type ThreadParticipantsInput = {
  memberIds: string[];
};
export type ThreadReadInput = {
  /** The newest message that the member has seen. */
  sequence: number;
};
export type TimeReportInput = {
  clientId: string;
  date: string;
  kind: "missing_in" | "missing_out" | "wrong_time" | "missing_shift";
  message?: string;
};
export type TimeReportResolutionInput = {
  reply?: string;
};
export type BulkApproval = {
  /** A sheet that has changed, or is not submitted and clean, is skipped. */
  approvedCount: number;
};
export type TimesheetReference = {
  memberId: string;
  recordedMin: number;
  weekStart: string;
};
export type BulkApprovalInput = {
  timesheets: TimesheetReference[];
};
export type PendingTimesheetCount = {
  /** At most 100. */
  count: number;
};
export type ReceivedUpdate = {
  ackAt?: string;
  allowsReply: boolean;
  body: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  createdAt: string;
  id: string;
  /** Unread, or not yet acknowledged where that is required. */
  isOpen: boolean;
  readAt?: string;
  repliedAt?: string;
  reply?: string;
  requiresAck: boolean;
  senderName: string;
  title: {
    en?: string;
    es?: string;
    nl?: string;
    pl?: string;
    ro?: string;
    uk?: string;
  };
  withdrawnAt?: string;
};
export type PageReceivedUpdate = {
  items: ReceivedUpdate[];
  /** Absent on the last page. */
  nextCursor?: string;
};
export type UpdateReplyInput = {
  reply: string;
};
export const {
  useCreateAccountMutation,
  useListAcknowledgementsQuery,
  useLazyListAcknowledgementsQuery,
  useAcknowledgeItemMutation,
  useListActivityEntriesQuery,
  useLazyListActivityEntriesQuery,
  useCreateActivityEntryMutation,
  useVoidActivityEntryMutation,
  useListActivityTypesQuery,
  useLazyListActivityTypesQuery,
  useCreateActivityTypeMutation,
  useUpdateActivityTypeMutation,
  useListAreasQuery,
  useLazyListAreasQuery,
  useCreateAreaMutation,
  useUpdateAreaMutation,
  useListPlansQuery,
  useLazyListPlansQuery,
  useGetDayPlanQuery,
  useLazyGetDayPlanQuery,
  useCreateAssignmentMutation,
  useCopyPlanMutation,
  useDiscardDraftPlanMutation,
  usePublishPlanMutation,
  useListTeamAssignmentsQuery,
  useLazyListTeamAssignmentsQuery,
  useUpdateAssignmentMutation,
  useCancelAssignmentMutation,
  useListProductAvailabilityQuery,
  useLazyListProductAvailabilityQuery,
  useBuildAvailabilityListMutation,
  useExportAvailabilityListMutation,
  useGetAvailabilityQuery,
  useLazyGetAvailabilityQuery,
  useGetAvailabilityBreakdownQuery,
  useLazyGetAvailabilityBreakdownQuery,
  useIssueBadgesMutation,
  useRevokeBadgeMutation,
  useReverseBatchEventMutation,
  useSyncBatchesQuery,
  useLazySyncBatchesQuery,
  useSearchBatchesQuery,
  useLazySearchBatchesQuery,
  useCreateBatchMutation,
  useGetBatchQuery,
  useLazyGetBatchQuery,
  useUpdateBatchMutation,
  useGetBatchChangesQuery,
  useLazyGetBatchChangesQuery,
  useListBatchEventsQuery,
  useLazyListBatchEventsQuery,
  useRecordBatchEventMutation,
  useGetBatchLabourQuery,
  useLazyGetBatchLabourQuery,
  useGetBoardQuery,
  useLazyGetBoardQuery,
  useRecordBriefingMutation,
  useGetClockStateQuery,
  useLazyGetClockStateQuery,
  useRecordClockEventMutation,
  useResolveClockFlagsMutation,
  useListCommitmentsQuery,
  useLazyListCommitmentsQuery,
  useCreateCommitmentsMutation,
  useGetCommitmentQuery,
  useLazyGetCommitmentQuery,
  useUpdateCommitmentMutation,
  useSetAllocationsMutation,
  useCancelCommitmentMutation,
  useGetDeliveryQuery,
  useLazyGetDeliveryQuery,
  useDismissShortageMutation,
  useListCrewAcknowledgementsQuery,
  useLazyListCrewAcknowledgementsQuery,
  useListCrewsQuery,
  useLazyListCrewsQuery,
  useCreateCrewMutation,
  useUpdateCrewMutation,
  useListCropTermsQuery,
  useLazyListCropTermsQuery,
  useCreateCropTermMutation,
  useUpdateCropTermMutation,
  useListCustomersQuery,
  useLazyListCustomersQuery,
  useListDemandQuery,
  useLazyListDemandQuery,
  useCreateDispatchMutation,
  useReverseDispatchMutation,
  useExportOrganizationMutation,
  useListForecastsQuery,
  useLazyListForecastsQuery,
  useSetForecastsMutation,
  useListHolidaysQuery,
  useLazyListHolidaysQuery,
  useCreateHolidayMutation,
  useUpdateHolidayMutation,
  useRunImportMutation,
  usePreviewImportMutation,
  useBuildImportTemplateMutation,
  useInviteMembersMutation,
  usePreviewInvitationMutation,
  useListKnowledgeItemsQuery,
  useLazyListKnowledgeItemsQuery,
  useCreateKnowledgeItemMutation,
  useUpdateKnowledgeItemMutation,
  useListItemAcknowledgementsQuery,
  useLazyListItemAcknowledgementsQuery,
  useArchiveKnowledgeItemMutation,
  useRestoreKnowledgeItemMutation,
  useListKnowledgeRevisionsQuery,
  useLazyListKnowledgeRevisionsQuery,
  useAdjustLeaveBalancesMutation,
  useListLeaveApprovalsQuery,
  useLazyListLeaveApprovalsQuery,
  useGetPendingLeaveCountQuery,
  useLazyGetPendingLeaveCountQuery,
  useListLeaveBalancesQuery,
  useLazyListLeaveBalancesQuery,
  useReverseLeaveAdjustmentMutation,
  useGetLeaveQuoteQuery,
  useLazyGetLeaveQuoteQuery,
  useListLeaveRequestsQuery,
  useLazyListLeaveRequestsQuery,
  useRequestLeaveMutation,
  useGetLeaveRequestQuery,
  useLazyGetLeaveRequestQuery,
  useApproveLeaveRequestMutation,
  useCancelLeaveRequestMutation,
  useRejectLeaveRequestMutation,
  useListLeaveTypesQuery,
  useLazyListLeaveTypesQuery,
  useCreateLeaveTypeMutation,
  useUpdateLeaveTypeMutation,
  useListMemberLeaveBalancesQuery,
  useLazyListMemberLeaveBalancesQuery,
  useListLeaveLedgerQuery,
  useLazyListLeaveLedgerQuery,
  useListLocationsQuery,
  useLazyListLocationsQuery,
  useCreateLocationMutation,
  useUpdateLocationMutation,
  useRestrictEntryMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useListRecentActivityEntriesQuery,
  useLazyListRecentActivityEntriesQuery,
  useChangeEmailMutation,
  useSetLanguageMutation,
  useListMembershipsQuery,
  useLazyListMembershipsQuery,
  useAcceptInvitationMutation,
  useSelectOrganizationMutation,
  useChangePasswordMutation,
  useGetScheduleQuery,
  useLazyGetScheduleQuery,
  useMarkPlanChangesSeenMutation,
  useSignOutMutation,
  useUploadPhotoMutation,
  useDownloadPhotoQuery,
  useLazyDownloadPhotoQuery,
  useListColleaguesQuery,
  useLazyListColleaguesQuery,
  useCreateMemberMutation,
  useGetMemberQuery,
  useLazyGetMemberQuery,
  useUpdateMemberMutation,
  useCorrectClockEventsMutation,
  useRecordCrewClockEventMutation,
  useDeactivateMemberMutation,
  useInviteMemberMutation,
  useRecordLeaveMutation,
  useReactivateMemberMutation,
  useListTimesheetsQuery,
  useLazyListTimesheetsQuery,
  useGetTimesheetQuery,
  useLazyGetTimesheetQuery,
  useApproveTimesheetMutation,
  useRejectTimesheetMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useCountUnreadNotificationsQuery,
  useLazyCountUnreadNotificationsQuery,
  useShowSignInPageQuery,
  useLazyShowSignInPageQuery,
  useExchangeAuthorizationCodeMutation,
  useListOnboardingItemsQuery,
  useLazyListOnboardingItemsQuery,
  useReplaceOnboardingItemsMutation,
  useCompleteOnboardingItemMutation,
  useListStarterProgressQuery,
  useLazyListStarterProgressQuery,
  useCountOpenUpdatesQuery,
  useLazyCountOpenUpdatesQuery,
  useUpdateOrganizationMutation,
  useGetSetupProgressQuery,
  useLazyGetSetupProgressQuery,
  useExportPayrollMutation,
  useListPayrollPeriodsQuery,
  useLazyListPayrollPeriodsQuery,
  useMarkPayrollPaidMutation,
  useVoidPayrollPeriodMutation,
  useGetPayrollStatementQuery,
  useLazyGetPayrollStatementQuery,
  useListProductsQuery,
  useLazyListProductsQuery,
  useCreateProductMutation,
  useUpdateProductMutation,
  useGetBatchForecastQuery,
  useLazyGetBatchForecastQuery,
  useGetOutputReportQuery,
  useLazyGetOutputReportQuery,
  useGetStockReportQuery,
  useLazyGetStockReportQuery,
  useGetStockChangeReportQuery,
  useLazyGetStockChangeReportQuery,
  useExportStockReportMutation,
  useListReviewListsQuery,
  useLazyListReviewListsQuery,
  useCreateReviewListMutation,
  useGetReviewListQuery,
  useLazyGetReviewListQuery,
  useCancelReviewListMutation,
  useMarkReviewItemMutation,
  useGetRosterQuery,
  useLazyGetRosterQuery,
  useListSentUpdatesQuery,
  useLazyListSentUpdatesQuery,
  useSendUpdateMutation,
  useGetSentUpdateQuery,
  useLazyGetSentUpdateQuery,
  useListUpdateReceiptsQuery,
  useLazyListUpdateReceiptsQuery,
  useSendUpdateReminderMutation,
  useWithdrawUpdateMutation,
  useListSitesQuery,
  useLazyListSitesQuery,
  useCreateSiteMutation,
  useUpdateSiteMutation,
  useGetSitePosterQuery,
  useLazyGetSitePosterQuery,
  useRotateSiteCodeMutation,
  useListThreadsQuery,
  useLazyListThreadsQuery,
  useCountUnreadThreadsQuery,
  useLazyCountUnreadThreadsQuery,
  useGetThreadQuery,
  useLazyGetThreadQuery,
  useListThreadMessagesQuery,
  useLazyListThreadMessagesQuery,
  usePostThreadMessageMutation,
  useAddThreadParticipantsMutation,
  useLeaveThreadMutation,
  useMarkThreadReadMutation,
  useCreateTimeReportMutation,
  useResolveTimeReportMutation,
  useListTimesheetApprovalsQuery,
  useLazyListTimesheetApprovalsQuery,
  useApproveCleanTimesheetsMutation,
  useGetPendingTimesheetCountQuery,
  useLazyGetPendingTimesheetCountQuery,
  useSubmitTimesheetMutation,
  useListReceivedUpdatesQuery,
  useLazyListReceivedUpdatesQuery,
  useGetReceivedUpdateQuery,
  useLazyGetReceivedUpdateQuery,
  useAcknowledgeUpdateMutation,
  useMarkUpdateReadMutation,
  useReplyToUpdateMutation,
} = injectedRtkApi;
