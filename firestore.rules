rules_version = '2';

// Whatever no rule allows is denied. The field lists and limits mirror the schemas in src/records.
service cloud.firestore {
  match /databases/{database}/documents {

    // Ownership

    function isOwner(data) {
      return request.auth != null && data.ownerId == request.auth.uid;
    }

    // An upload reads its document first, which may not exist yet.
    function canGet() {
      return request.auth != null && (resource == null || isOwner(resource.data));
    }

    // An ID token outlives its user by up to an hour, so the request itself blocks writes.
    function isAccountActive() {
      return !exists(/databases/$(database)/documents/deletionRequests/$(request.auth.uid));
    }

    function isOwnerWrite() {
      return isOwner(request.resource.data)
        && (resource == null || isOwner(resource.data))
        && isAccountActive();
    }

    function isSyncedWrite(id) {
      return isOwnerWrite()
        && request.resource.data.id == id && isId(id)
        && request.resource.data.serverUpdatedAt == request.time;
    }

    function isLive(data) {
      return !('isDeleted' in data);
    }

    // A tombstone is final: no rule allows a write to one.
    function isRecordWrite(id) {
      return isLive(request.resource.data)
        && (resource == null || isLive(resource.data))
        && isSyncedWrite(id);
    }

    function isTombstoneWrite(id) {
      let data = request.resource.data;
      return data.keys().hasOnly(['id', 'ownerId', 'isDeleted', 'isSwept', 'serverUpdatedAt'])
        && data.isDeleted == true && data.isSwept == false
        && (resource == null || isLive(resource.data))
        && isSyncedWrite(id);
    }

    // getAfter also finds a parent that the same commit creates.
    function getParent(collection, id) {
      return getAfter(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function isOwnParent(parent) {
      return isOwner(parent) && isLive(parent);
    }

    function isWrittenWith(parent) {
      return isOwnParent(parent) && parent.serverUpdatedAt == request.time;
    }

    // Fields

    // A client sets fixedFields only when it creates the document.
    function writesOnly(editableFields, fixedFields) {
      let data = request.resource.data;
      let fields = editableFields.concat(['serverUpdatedAt']);
      return resource == null
        ? data.keys().hasOnly(fields.concat(fixedFields).concat(['id', 'ownerId']))
        : data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // With writesOnly, this makes a fixed field server-only.
    function hasInitialValue(field, value) {
      return resource != null || request.resource.data[field] == value;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isEmail(value) {
      return value.size() <= 254 && value.matches('[^\\s@,;<>]+@[^\\s@,;<>]+');
    }

    function isDate(value) {
      return value.matches('\\d{4}-\\d{2}-\\d{2}');
    }

    function isInstant(value) {
      return value.matches('\\d{4}-\\d{2}-\\d{2}T\\d{2}:\\d{2}:\\d{2}\\.\\d{3}Z');
    }

    function isInRange(value, min, max) {
      return value >= min && value <= max;
    }

    function isOptionalNumber(value) {
      return value == null || value is number;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isSelection(value, options) {
      return isList(value, options.size()) && value.hasOnly(options);
    }

    function hasValidDemographics(data) {
      return data.sex in ['M', 'F']
        && isDate(data.dob)
        && isInRange(data.heightCm, 50, 250)
        && (data.weightKg == null || isInRange(data.weightKg, 5, 400))
        && data.ethnicity in ['caucasian', 'african_american', 'ne_asian', 'se_asian', 'other'];
    }

    // Collections

    match /clinicians/{uid} {
      function isValidClinician(data) {
        return writesOnly(['licenceNo', 'clinicName'], ['email', 'profession', 'role', 'createdAt'])
          && hasInitialValue('role', null)
          && isEmail(data.email)
          && data.profession in ['doctor', 'nurse', 'technician', 'investigator']
          && isText(data.licenceNo, 40)
          && isOptionalText(data.clinicName, 120)
          && isInstant(data.createdAt);
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create, update: if isRecordWrite(uid) && uid == request.auth.uid
        && isValidClinician(request.resource.data);
    }

    match /patients/{patientId} {
      function isInvestigator() {
        return get(/databases/$(database)/documents/clinicians/$(request.auth.uid)).data.role
          == 'investigator';
      }

      function isValidPatient(data) {
        return writesOnly(
            ['patientIdNo', 'firstName', 'lastName', 'sex', 'dob', 'heightCm', 'heightConfirmedOn',
              'weightKg', 'ethnicity', 'diagnoses', 'studyCode', 'email', 'spo2Target', 'updatedAt',
              'sortKey', 'patientIdKey', 'searchPrefixes'],
            ['companionLinked'])
          && hasInitialValue('companionLinked', false)
          && isText(data.patientIdNo, 40) && isText(data.firstName, 80) && isText(data.lastName, 80)
          && hasValidDemographics(data)
          && isDate(data.heightConfirmedOn)
          && isSelection(data.diagnoses, ['asthma', 'copd', 'cystic_fibrosis', 'ipf', 'other_ild',
            'bronchiectasis', 'neuromuscular', 'other'])
          && (data.studyCode == null || (isText(data.studyCode, 30) && isInvestigator()))
          && (data.email == null || isEmail(data.email))
          && data.spo2Target in ['94-98', '88-92']
          && isInstant(data.updatedAt)
          && isText(data.sortKey, 500) && isText(data.patientIdKey, 200)
          && isList(data.searchPrefixes, 150) && data.searchPrefixes.join('').size() <= 6000;
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create, update: if isTombstoneWrite(patientId)
        || (isRecordWrite(patientId) && isValidPatient(request.resource.data));
    }

    match /sessions/{sessionId} {
      function isValidDemographics(data) {
        return data.size() == 6 && hasValidDemographics(data) && data.ageYears is number;
      }

      function isValidSummary(data) {
        return data.size() == 9
          && isOptionalNumber(data.fev1L) && isOptionalNumber(data.fev1PctPred)
          && isOptionalNumber(data.fev1Z) && isOptionalNumber(data.fvcL)
          && isOptionalNumber(data.pefLps) && isOptionalNumber(data.vcL)
          && isOptionalNumber(data.spo2MinPercent) && isOptionalNumber(data.spo2MeanPercent)
          && data.hasSpo2BelowRange is bool;
      }

      function isValidPreTestCheck(data) {
        return data == null || data.keys().hasOnly(['isHeightCurrent', 'contraindications',
          'lastBronchodilator', 'hoursSinceBronchodilator']);
      }

      function isValidOximetryContext(data) {
        return data == null || data.keys().hasOnly(['protocol', 'plannedDurationS',
          'oxygenFlowLpm', 'spo2Target', 'repetitionCount', 'partialReason']);
      }

      function isValidCorrection(data) {
        return data.size() == 2 && isInstant(data.correctedAt)
          && (data.previousDemographics == null || data.previousDemographics.keys().hasOnly(
            ['sex', 'dob', 'heightCm', 'weightKg', 'ethnicity', 'ageYears']));
      }

      // Rules have no loops and evaluate at most 1,000 expressions, so only the newest is checked.
      function areValidCorrections(corrections) {
        return corrections == []
          || (isList(corrections, 20) && isValidCorrection(corrections[corrections.size() - 1]));
      }

      // Only the server creates a home test. Its owner can comment on it, correct it or delete it.
      function isValidSession(data) {
        return writesOnly(
            ['patientId', 'type', 'bdPairId', 'location', 'status', 'demographics', 'preTestCheck',
              'oximetryContext', 'isPlateauWaived', 'grade', 'fev1Grade', 'fvcGrade', 'refSet',
              'equationSet', 'algorithmVersion', 'summary', 'interpretation', 'comment',
              'corrections', 'updatedAt'],
            ['isSupervised', 'deviceSerial', 'deviceLastCalibration', 'startedAt', 'syncState'])
          && hasInitialValue('isSupervised', true)
          && data.syncState == 'synced'
          && data.type in ['forced', 'slow', 'bd_pre', 'bd_post', 'peak', 'oximetry']
          && (data.bdPairId == null || isId(data.bdPairId))
          && data.location in ['office', 'bedside', 'home']
          && isOptionalText(data.deviceSerial, 64)
          && (data.deviceLastCalibration == null || isDate(data.deviceLastCalibration))
          && data.status in ['completed', 'abandoned']
          && isValidDemographics(data.demographics)
          && isValidPreTestCheck(data.preTestCheck)
          && isValidOximetryContext(data.oximetryContext)
          && data.isPlateauWaived is bool
          && [data.grade, data.fev1Grade, data.fvcGrade]
            .hasOnly(['A', 'B', 'C', 'D', 'E', 'U', 'F', null])
          && data.refSet in ['GLI', 'GLI_GLOBAL', 'ERS']
          && data.equationSet in ['gli_2012', 'gli_global_2022', 'gli_2021_volumes', 'ecsc_1993', null]
          && data.algorithmVersion is int
          && isValidSummary(data.summary)
          && isOptionalText(data.interpretation, 64)
          && isOptionalText(data.comment, 2000)
          && areValidCorrections(data.corrections)
          && isInstant(data.startedAt) && isInstant(data.updatedAt)
          && isOwnParent(getParent('patients', data.patientId));
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create, update: if isTombstoneWrite(sessionId)
        || (isRecordWrite(sessionId) && isValidSession(request.resource.data));

      match /trials/{trialId} {
        function listTrialFields(kind) {
          let flowFields = ['accepted', 'isRepeated', 'flowSamples', 'volumeSamples'];
          return ['id', 'ownerId', 'sessionId', 'index', 'recordedAt', 'kind'].concat({
            'forced': flowFields.concat(['expirationStartIndex', 'expirationEndIndex', 'timeZeroS',
              'fev1L', 'fvcL', 'pefLps', 'fef2575Lps', 'fef25Lps', 'fef50Lps', 'fef75Lps',
              'fev075L', 'fev6L', 'fivcL', 'bevL', 'fetS', 'riseTimeS', 'hesitationTimeS',
              'findings', 'errorCodes', 'fev1Status', 'fvcStatus']),
            'slow': flowFields.concat(['vcL', 'icL', 'vtL']),
            'peak': flowFields.concat(['pefLps']),
            'oximetry': ['oximetrySamples']
          }[kind]);
        }

        function isValidTrial(data) {
          return data.keys().toSet() == listTrialFields(data.kind).toSet()
            && data.id == trialId && data.sessionId == sessionId
            && isInRange(data.index, 1, 8)
            && isInstant(data.recordedAt)
            && isList(data.get('flowSamples', []), 9000)
            && isList(data.get('volumeSamples', []), 9000)
            && isList(data.get('oximetrySamples', []), 300)
            && isList(data.get('findings', []), 16)
            && isList(data.get('errorCodes', []), 8);
        }

        // A corrected date of birth can change the assessment of a home test, but not its signal.
        function isReassessment() {
          return resource != null && request.resource.data.diff(resource.data).affectedKeys()
            .hasOnly(['findings', 'errorCodes', 'fev1Status', 'fvcStatus']);
        }

        function canWriteTrial(session) {
          return isWrittenWith(session) && (session.isSupervised || isReassessment());
        }

        allow read: if isOwner(resource.data);
        allow create, update: if isOwnerWrite() && isValidTrial(request.resource.data)
          && canWriteTrial(getParent('sessions', sessionId));
      }

      match /results/{param} {
        function isValidResult(data) {
          return data.keys().hasOnly(
              ['ownerId', 'sessionId', 'param', 'value', 'unit', 'predicted', 'lln', 'z', 'pctPred'])
            && data.sessionId == sessionId && data.param == param
            && param in ['FVC', 'FEV1', 'FEV075', 'FEV1FVC', 'PEF', 'FEF2575', 'VC', 'IC', 'ERV',
              'IRV', 'VT', 'SPO2_MIN', 'SPO2_MEAN', 'HR_MEAN']
            && data.value is number
            && data.unit in ['L', 'L/s', 'fraction', '%', 'bpm']
            && isOptionalNumber(data.predicted) && isOptionalNumber(data.lln)
            && isOptionalNumber(data.z) && isOptionalNumber(data.pctPred);
        }

        allow read: if isOwner(resource.data);
        allow create, update: if isOwnerWrite() && isValidResult(request.resource.data)
          && isWrittenWith(getParent('sessions', sessionId));
        // A correction can remove a parameter.
        allow delete: if isWrittenWith(getParent('sessions', sessionId));
      }
    }

    match /bdTests/{bdTestId} {
      function isValidBdTest(data) {
        return writesOnly(
            ['patientId', 'postId', 'drug', 'doseMcg', 'waitMin', 'dosedAt', 'actualWaitMin',
              'overrideReason', 'verdict', 'comment', 'closedAt'],
            ['preId', 'startedAt'])
          && isId(data.preId) && (data.postId == null || isId(data.postId))
          && isText(data.drug, 60)
          && isInRange(data.doseMcg, 0, 10000) && isInRange(data.waitMin, 10, 30)
          && (data.dosedAt == null || isInstant(data.dosedAt))
          && isOptionalNumber(data.actualWaitMin)
          && isOptionalText(data.overrideReason, 200)
          && data.verdict in ['positive', 'negative', 'incomplete']
          && isOptionalText(data.comment, 2000)
          && isInstant(data.startedAt) && isInstant(data.closedAt)
          && isOwnParent(getParent('patients', data.patientId));
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create, update: if isTombstoneWrite(bdTestId)
        || (isRecordWrite(bdTestId) && isValidBdTest(request.resource.data));
    }

    match /symptoms/{symptomId} {
      function isValidSymptom(data) {
        return writesOnly(['date', 'cough', 'dyspnoea', 'wheeze', 'note'], ['patientId'])
          && isDate(data.date)
          && [data.cough, data.dyspnoea, data.wheeze].hasOnly([0, 1, 2, 3])
          && isOptionalText(data.note, 2000)
          && isOwnParent(getParent('patients', data.patientId));
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create, update: if isTombstoneWrite(symptomId)
        || (isRecordWrite(symptomId) && isValidSymptom(request.resource.data));
    }

    match /reminders/{reminderId} {
      function isValidReminder(data) {
        return writesOnly(
            ['kind', 'timeLocal', 'timeZone', 'days', 'message', 'active', 'updatedAt'],
            ['patientId', 'deliveryState', 'deliveryUpdatedAt'])
          && hasInitialValue('deliveryState', null) && hasInitialValue('deliveryUpdatedAt', null)
          && data.kind in ['test', 'medication', 'custom']
          && data.timeLocal.matches('([01]\\d|2[0-3]):[0-5]\\d')
          && isText(data.timeZone, 64)
          && isSelection(data.days, [0, 1, 2, 3, 4, 5, 6]) && data.days != []
          && isText(data.message, 200)
          && data.active is bool
          && isInstant(data.updatedAt)
          && isOwnParent(getParent('patients', data.patientId));
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create, update: if isTombstoneWrite(reminderId)
        || (isRecordWrite(reminderId) && isValidReminder(request.resource.data));
    }

    match /conversations/{patientId}/messages/{messageId} {
      function isValidMessage(data) {
        return writesOnly([], ['patientId', 'sender', 'text', 'sentAt'])
          && data.patientId == patientId
          && data.sender == 'clinician'
          && isText(data.text, 2000)
          && isInstant(data.sentAt)
          && isOwnParent(getParent('patients', patientId));
      }

      allow get: if canGet();
      allow create: if isRecordWrite(messageId) && isValidMessage(request.resource.data);
    }

    // Covers one thread, and the collection group query that pulls all threads.
    match /{conversationPath=**}/messages/{messageId} {
      allow list: if isOwner(resource.data);
    }

    match /reports/{reportId} {
      function isRetry(data) {
        return resource.data.sendState != 'sent' && data.requestedAt > resource.data.requestedAt;
      }

      function isValidReport(data) {
        return writesOnly(
            ['requestedAt', 'sendState'],
            ['sessionId', 'pdfPath', 'chunkCount', 'sentTo', 'sentAt', 'failureReason'])
          && hasInitialValue('sentAt', null) && hasInitialValue('failureReason', null)
          && data.sendState == 'queued'
          && (resource == null || isRetry(data))
          && isText(data.pdfPath, 200)
          && data.chunkCount in [1, 2, 3, 4, 5, 6]
          && isEmail(data.sentTo)
          && isInstant(data.requestedAt)
          && isOwnParent(getParent('sessions', data.sessionId));
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create, update: if isTombstoneWrite(reportId)
        || (isRecordWrite(reportId) && isValidReport(request.resource.data));

      match /chunks/{chunkIndex} {
        function isValidChunk(data, report) {
          return data.keys().hasOnly(['id', 'ownerId', 'reportId', 'index', 'data'])
            && isId(data.id) && data.reportId == reportId
            && data.index is int && string(data.index) == chunkIndex
            && isInRange(data.index, 0, report.chunkCount - 1)
            && isText(data.data, 700000)
            && isWrittenWith(report);
        }

        allow read: if isOwner(resource.data);
        allow create: if isOwnerWrite()
          && isValidChunk(request.resource.data, getParent('reports', reportId));
      }
    }

    match /supportRequests/{requestId} {
      function isValidSupportRequest(data) {
        return writesOnly([], ['subject', 'message', 'appVersion', 'createdAt', 'sendState', 'sentAt'])
          && data.sendState == 'queued' && data.sentAt == null
          && isText(data.subject, 120) && isText(data.message, 4000) && isText(data.appVersion, 20)
          && isInstant(data.createdAt);
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create: if isRecordWrite(requestId) && isValidSupportRequest(request.resource.data);
    }

    match /deletionRequests/{uid} {
      function isValidDeletionRequest(data) {
        return writesOnly([], ['clinicianId', 'createdAt', 'state'])
          && data.clinicianId == uid
          && data.state == 'pending'
          && isInstant(data.createdAt);
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create: if isRecordWrite(uid) && uid == request.auth.uid
        && isValidDeletionRequest(request.resource.data);
    }
  }
}
