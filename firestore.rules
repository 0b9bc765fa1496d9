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

    function isRecordWrite(id) {
      return isLive(request.resource.data)
        && (resource == null || isLive(resource.data))
        && isSyncedWrite(id);
    }

    // A tombstone is final, unless its record was deleted under one patient and moved to another.
    function isMovableRecordWrite(id) {
      let data = request.resource.data;
      return isLive(data)
        && (resource == null || isLive(resource.data)
          || resource.data.formerPatientId != data.patientId)
        && isSyncedWrite(id);
    }

    function isTombstoneWrite(id) {
      let data = request.resource.data;
      return !isLive(data)
        && data.keys().hasOnly(['id', 'ownerId', 'isDeleted', 'isSwept', 'serverUpdatedAt',
          'formerPatientId', 'messageCount'])
        && data.isDeleted == true && data.isSwept == false
        && (!('formerPatientId' in data) || isId(data.formerPatientId))
        && data.get('messageCount', 0) is int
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

    // Fields. One that is read with get(name, default) is absent from what release 1.0.0 writes.

    function isCreation() {
      return resource == null || 'isDeleted' in resource.data;
    }

    // A client sets fixedFields only when it creates the document.
    function writesOnly(editableFields, fixedFields) {
      let data = request.resource.data;
      let fields = editableFields.concat(['serverUpdatedAt']);
      return isCreation()
        ? data.keys().hasOnly(fields.concat(fixedFields).concat(['id', 'ownerId']))
        : data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // With writesOnly, this makes a fixed field server-only.
    function hasInitialValue(field, value) {
      return !isCreation() || request.resource.data.get(field, null) == value;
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

    // Days 1-28 of any month, days 29-30, day 31, and 29 February of a leap year.
    function getDatePattern() {
      return '(\\d{4}-((0[1-9]|1[0-2])-(0[1-9]|1\\d|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)'
        + '|(\\d\\d(0[48]|[2468][048]|[13579][26])|([02468][048]|[13579][26])00)-02-29)';
    }

    function isDate(value) {
      return value.matches(getDatePattern());
    }

    function isInstant(value) {
      return value.matches(getDatePattern() + 'T([01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d{3}Z');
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
      function isOptionalLogo(value) {
        return value == null
          || (value.size() <= 400000 && value[0:22] == 'data:image/png;base64,');
      }

      function isValidClinician(data) {
        return writesOnly(
            ['licenceNo', 'clinicName', 'clinicianName', 'logoUri', 'refSet'],
            ['email', 'profession', 'role', 'createdAt'])
          && hasInitialValue('role', null)
          && isEmail(data.email)
          && data.profession in ['doctor', 'nurse', 'technician', 'investigator']
          && isText(data.licenceNo, 40)
          && isOptionalText(data.clinicName, 120)
          && isOptionalText(data.get('clinicianName', null), 80)
          && isOptionalLogo(data.get('logoUri', null))
          && data.get('refSet', 'GLI') in ['GLI', 'GLI_GLOBAL', 'ERS']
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

      function areSearchPrefixes(prefixes) {
        return isList(prefixes, 150) && prefixes.join('').size() <= 6000;
      }

      function isValidPatient(data) {
        return writesOnly(
            ['patientIdNo', 'firstName', 'lastName', 'sex', 'dob', 'heightCm', 'heightConfirmedOn',
              'weightKg', 'ethnicity', 'diagnoses', 'studyCode', 'email', 'spo2Target', 'updatedAt',
              'sortKey', 'patientIdKey', 'searchPrefixes', 'searchPrefixMap'],
            ['companionLinked', 'linkCode'])
          && hasInitialValue('companionLinked', false) && hasInitialValue('linkCode', null)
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
          && areSearchPrefixes(data.searchPrefixes)
          && areSearchPrefixes(data.get('searchPrefixMap', {}).keys())
          && data.get('searchPrefixMap', {}).values().hasOnly([true]);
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

      // A sum is a number only if every term is. No type of session has more than six values.
      function areSummaryNumbers(values) {
        return values.size() <= 12
          && (values[0] + values[1] + values[2] + values[3] + values[4] + values[5]) is number;
      }

      function isValidSummary(data) {
        return data.keys().hasOnly(['fev1L', 'fev1PctPred', 'fev1Z', 'fvcL', 'pefLps', 'vcL',
            'spo2MinPercent', 'spo2MeanPercent', 'hasSpo2BelowRange', 'spo2LowDurationS',
            'spo2BaselinePercent', 'spo2NadirPercent', 'restingHeartRateBpm'])
          && areSummaryNumbers(data.values().removeAll([null, true, false]).concat([0, 0, 0, 0, 0, 0]))
          && data.hasSpo2BelowRange is bool;
      }

      function isValidPreTestCheck(data) {
        return data == null || data.keys().hasOnly(['isHeightCurrent', 'contraindications',
          'replacedHeight', 'purpose', 'medications', 'lastBronchodilator',
          'hoursSinceBronchodilator']);
      }

      function isValidOximetryContext(data) {
        return data == null || data.keys().hasOnly(['protocol', 'plannedDurationS',
          'oxygenFlowLpm', 'spo2Target', 'repetitionCount', 'partialReason', 'exercise']);
      }

      function isValidCorrection(data) {
        return data.keys().hasOnly(
            ['correctedAt', 'kind', 'reason', 'before', 'after', 'previousDemographics'])
          && isInstant(data.correctedAt)
          && isOptionalText(data.get('reason', null), 200);
      }

      // Rules have no loops and evaluate at most 1,000 expressions, so only the newest is checked.
      function areValidCorrections(corrections) {
        return corrections == []
          || (isList(corrections, 100) && isValidCorrection(corrections[corrections.size() - 1]));
      }

      function isValidPriorDose(data) {
        return data == null || data.keys().hasOnly(['drug', 'doseMcg', 'dosedAt']);
      }

      // A home test cannot join a bronchodilator test or claim a clinic's device.
      function preservesHomeTest(data) {
        return data.isSupervised || !data.diff(resource.data).changedKeys().hasAny(
          ['type', 'bdPairId', 'deviceSerial', 'deviceLastCalibration', 'calibrationState']);
      }

      // Only the server creates a home test. Its owner can comment on it, correct it or delete it.
      function isValidSession(data) {
        return writesOnly(
            ['patientId', 'type', 'bdPairId', 'location', 'status', 'demographics', 'preTestCheck',
              'oximetryContext', 'isPlateauWaived', 'grade', 'fev1Grade', 'fvcGrade', 'refSet',
              'equationSet', 'algorithmVersion', 'summary', 'interpretation', 'comment',
              'corrections', 'priorDose', 'deviceSerial', 'deviceLastCalibration',
              'calibrationState', 'updatedAt'],
            ['isSupervised', 'startedAt', 'syncState'])
          && hasInitialValue('isSupervised', true) && preservesHomeTest(data)
          && data.syncState == 'synced'
          && data.type in ['forced', 'slow', 'bd_pre', 'bd_post', 'peak', 'oximetry']
          && (data.bdPairId == null || isId(data.bdPairId))
          && data.location in ['office', 'bedside', 'home']
          && isOptionalText(data.deviceSerial, 64)
          && (data.deviceLastCalibration == null || isDate(data.deviceLastCalibration))
          && data.get('calibrationState', null)
            in ['failed', 'overdue', 'unknown', 'not_checked_today', 'checked_today', null]
          && data.status in ['completed', 'abandoned']
          && isValidDemographics(data.demographics)
          && isValidPreTestCheck(data.preTestCheck)
          && isValidPriorDose(data.get('priorDose', null))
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
        || (isMovableRecordWrite(sessionId) && isValidSession(request.resource.data));

      match /trials/{trialId} {
        function listTrialFields(kind) {
          let flowFields = ['accepted', 'isRepeated', 'flowSamples', 'volumeSamples'];
          return ['id', 'ownerId', 'sessionId', 'index', 'recordedAt', 'kind'].concat({
            'forced': flowFields.concat(['expirationStartIndex', 'expirationEndIndex', 'timeZeroS',
              'fev1L', 'fvcL', 'pefLps', 'fef2575Lps', 'fef25Lps', 'fef50Lps', 'fef75Lps',
              'fev075L', 'fev6L', 'fivcL', 'bevL', 'fetS', 'riseTimeS', 'hesitationTimeS',
              'findings', 'errorCodes', 'fev1Status', 'fvcStatus']),
            'slow': flowFields.concat(['vcL', 'icL', 'vtL', 'hasPassedRestingLevel']),
            'peak': flowFields.concat(['pefLps']),
            'oximetry': ['oximetrySamples']
          }[kind]);
        }

        function hasValidForcedValues(data) {
          return (data.expirationStartIndex + data.expirationEndIndex + data.timeZeroS + data.fev1L
              + data.fvcL + data.pefLps + data.fef2575Lps + data.fef25Lps + data.fef50Lps
              + data.fef75Lps + data.fev075L + data.fev6L + data.bevL + data.fetS
              + data.riseTimeS) is number
            && isOptionalNumber(data.fivcL) && isOptionalNumber(data.hesitationTimeS)
            && isList(data.findings, 18)
            && isSelection(data.errorCodes, ['BEV', 'NO_PLATEAU', 'EARLY_TERMINATION', 'COUGH',
              'GLOTTIC_CLOSURE', 'LEAK', 'OBSTRUCTED_MOUTHPIECE', 'INCOMPLETE_INSPIRATION',
              'ZERO_FLOW'])
            && [data.fev1Status, data.fvcStatus].hasOnly(['acceptable', 'usable', 'unusable']);
        }

        function hasValidSlowValues(data) {
          return data.vcL is number && isOptionalNumber(data.icL) && isOptionalNumber(data.vtL)
            && data.get('hasPassedRestingLevel', true) is bool;
        }

        function hasValidFlowValues(data) {
          return data.accepted in [true, false, null] && data.isRepeated is bool
            && isList(data.flowSamples, 9000) && isList(data.volumeSamples, 9000)
            && (data.kind != 'forced' || hasValidForcedValues(data))
            && (data.kind != 'slow' || hasValidSlowValues(data))
            && (data.kind != 'peak' || data.pefLps is number);
        }

        function isValidTrial(data) {
          return data.keys().hasOnly(listTrialFields(data.kind))
            && data.id == trialId && data.sessionId == sessionId
            && data.index in [1, 2, 3, 4, 5, 6, 7, 8]
            && isInstant(data.recordedAt)
            && (data.kind == 'oximetry'
              ? isList(data.oximetrySamples, 300)
              : hasValidFlowValues(data));
        }

        // A review can change the decision and assessment of a home trial, but not its signal.
        function isReassessment() {
          return resource != null && request.resource.data.diff(resource.data).affectedKeys()
            .hasOnly(
              ['accepted', 'isRepeated', 'findings', 'errorCodes', 'fev1Status', 'fvcStatus']);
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
      function canBeOpen() {
        return isCreation() || resource.data.closedAt == null;
      }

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
          && isInstant(data.startedAt)
          && (data.closedAt == null ? canBeOpen() : isInstant(data.closedAt))
          && isOwnParent(getParent('patients', data.patientId));
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create, update: if isTombstoneWrite(bdTestId)
        || (isMovableRecordWrite(bdTestId) && isValidBdTest(request.resource.data));
    }

    match /calibrationChecks/{checkId} {
      function isWithinTolerance(stroke) {
        return isInRange(stroke.volumeL, 2.91, 3.09);
      }

      function arePassingStrokes(strokes) {
        return isWithinTolerance(strokes[0]) && isWithinTolerance(strokes[1])
          && isWithinTolerance(strokes[2]) && isWithinTolerance(strokes[3])
          && isWithinTolerance(strokes[4]) && isWithinTolerance(strokes[5]);
      }

      function isValidCalibrationCheck(data) {
        return writesOnly([], ['deviceSerial', 'checkedAt', 'strokes', 'isPassed'])
          && isText(data.deviceSerial, 64)
          && isInstant(data.checkedAt)
          && isList(data.strokes, 6) && data.strokes != []
          && (data.isPassed == false || (data.isPassed == true && arePassingStrokes(data.strokes)));
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create: if isRecordWrite(checkId) && isValidCalibrationCheck(request.resource.data);
    }

    match /symptoms/{symptomId} {
      function isValidSymptom(data) {
        return writesOnly(['patientId', 'date', 'cough', 'dyspnoea', 'wheeze', 'note'], [])
          && isDate(data.date)
          && [data.cough, data.dyspnoea, data.wheeze].hasOnly([0, 1, 2, 3])
          && isOptionalText(data.note, 2000)
          && isOwnParent(getParent('patients', data.patientId));
      }

      allow get: if canGet();
      allow list: if isOwner(resource.data);
      allow create, update: if isTombstoneWrite(symptomId)
        || (isMovableRecordWrite(symptomId) && isValidSymptom(request.resource.data));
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
        return writesOnly([], ['patientId', 'sender', 'text', 'sentAt', 'isRead', 'deliveryState'])
          && hasInitialValue('isRead', null) && hasInitialValue('deliveryState', null)
          && data.patientId == patientId
          && data.sender == 'clinician'
          && isText(data.text, 2000)
          && isInstant(data.sentAt)
          && isOwnParent(getParent('patients', patientId));
      }

      function isReadMark(data) {
        return writesOnly(['isRead'], []) && data.sender == 'patient' && data.isRead == true;
      }

      allow get: if canGet();
      allow create: if isRecordWrite(messageId) && isValidMessage(request.resource.data);
      allow update: if isRecordWrite(messageId) && isReadMark(request.resource.data);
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
            ['sessionId', 'pdfPath', 'chunkCount', 'sourceHash', 'sentTo', 'sentAt',
              'failureReason'])
          && hasInitialValue('sentAt', null) && hasInitialValue('failureReason', null)
          && data.sendState == 'queued'
          && (resource == null || isRetry(data))
          && isText(data.pdfPath, 200)
          && data.chunkCount in [1, 2, 3, 4, 5, 6]
          && (data.get('sourceHash', null) == null || data.sourceHash.matches('[0-9a-f]{64}'))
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
        return writesOnly(
            [], ['subject', 'message', 'errorLog', 'appVersion', 'createdAt', 'sendState', 'sentAt'])
          && data.sendState == 'queued' && data.sentAt == null
          && isText(data.subject, 120) && isText(data.message, 4000) && isText(data.appVersion, 20)
          && isOptionalText(data.get('errorLog', null), 16000)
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
