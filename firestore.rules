rules_version = '2';

// Whatever is not allowed here is denied. The numeric bounds repeat functions/domain/limits.js.
//
// A commit may look up 20 distinct documents. Writes that come in bulk (prices, event classes and
// entries) therefore look up only documents that the whole commit shares.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function getPath(collectionId, documentId) {
      return /databases/$(database)/documents/$(collectionId)/$(documentId);
    }

    // A token keeps its claim for up to an hour after a role change, so the document must agree.
    function hasRole(roles) {
      return request.auth != null
        && request.auth.token.get('role', null) in roles
        && get(getPath('staffUsers', request.auth.uid)).data.role in roles;
    }

    function isStaff() {
      return hasRole(['staff', 'scorekeeper']);
    }

    function isScorekeeper() {
      return hasRole(['scorekeeper']);
    }

    function isOwnCreate(documentId) {
      return isId(documentId) && request.resource.data.ownerUid == request.auth.uid;
    }

    function isOwnUpdate(mutableFields) {
      return resource.data.ownerUid == request.auth.uid && changesOnly(mutableFields);
    }

    // Values

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function changesAny(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasAny(fields);
    }

    function hasFields(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isOptionalText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isText(value, maxLength) {
      return isOptionalText(value, maxLength) && value.trim() != '';
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isOptionalInteger(value, min, max) {
      return value == null || isInteger(value, min, max);
    }

    function isSort(value) {
      return isInteger(value, 0, 9999);
    }

    function isVehicleType(value) {
      return value in ['tractor', 'truck'];
    }

    function isOptionalUrl(value) {
      return isOptionalText(value, 500)
        && (value == '' || value.matches('(?i)https?://[^\\s/?#]+\\S*'));
    }

    // Seasons

    // Rules have no loops, and a check per position would pass the limit of 1,000 expressions, so
    // the table is checked as text. The last two conditions refuse strings that look like numbers.
    function isPointsTable(table) {
      let text = table.join(',');
      let items = text.split(',');
      return table is list
        && isInteger(table.size(), 1, 72)
        && text.matches('(1000|[0-9]{1,3})(,(1000|[0-9]{1,3}))*')
        && items.size() == table.size()
        && !table.hasAny(items);
    }

    function getScoringFields() {
      return ['pointsTable', 'showUpPoints', 'pointsBasis', 'countedEventLimit',
        'distanceDecimalCount', 'rainOutPoints'];
    }

    function isSeason(season) {
      return hasFields(season,
          getScoringFields().concat(['year', 'name', 'isCurrent', 'pointsLocked', 'ownerUid']))
        && isInteger(season.year, 1950, 2100)
        && isText(season.name, 80)
        && isPointsTable(season.pointsTable)
        && isInteger(season.showUpPoints, 0, 1000)
        && season.pointsBasis in ['driver', 'vehicle']
        && isOptionalInteger(season.countedEventLimit, 1, 100)
        && isInteger(season.distanceDecimalCount, 2, 3)
        && isInteger(season.rainOutPoints, 0, 1000);
    }

    match /seasons/{seasonId} {
      allow read;
      allow create: if isStaff()
        && isOwnCreate(seasonId)
        && isSeason(request.resource.data)
        && request.resource.data.isCurrent == false
        && request.resource.data.pointsLocked == false;
      // `year` changes through setSeasonYear, which can see whether the season has events.
      allow update: if isStaff()
        && isOwnUpdate(getScoringFields().concat(['name']))
        && isSeason(request.resource.data)
        && !(resource.data.pointsLocked && changesAny(getScoringFields()));
    }

    // Classes

    function isPullClass(pullClass) {
      return hasFields(pullClass,
          ['seasonId', 'name', 'weightLimitLb', 'vehicleType', 'sort', 'ownerUid'])
        && isId(pullClass.seasonId)
        && isText(pullClass.name, 80)
        && isOptionalInteger(pullClass.weightLimitLb, 1, 100000)
        && isVehicleType(pullClass.vehicleType)
        && isSort(pullClass.sort);
    }

    match /classes/{classId} {
      allow read;
      allow create: if isStaff()
        && isOwnCreate(classId)
        && isPullClass(request.resource.data)
        && existsAfter(getPath('seasons', request.resource.data.seasonId));
      allow update: if isStaff()
        && isOwnUpdate(['name', 'weightLimitLb', 'vehicleType', 'sort'])
        && isPullClass(request.resource.data);
    }

    // Events

    function isDateInYear(date, year) {
      let parts = date.split('-');
      return date.matches('[0-9]{4}-(0[1-9]|1[0-2])-[0-9]{2}')
        && int(parts[0]) == year
        && timestamp.date(year, int(parts[1]), int(parts[2])).day() == int(parts[2]);
    }

    function isTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isTimeZone(value) {
      return value in ['America/New_York', 'America/Chicago', 'America/Denver', 'America/Phoenix',
        'America/Los_Angeles', 'America/Anchorage', 'Pacific/Honolulu', 'America/Halifax',
        'America/Regina'];
    }

    function isOptionalLocation(lat, lng) {
      return (lat == null && lng == null)
        || (lat is number && lat >= -90 && lat <= 90 && lng is number && lng >= -180 && lng <= 180);
    }

    function getEventFormFields() {
      return ['name', 'date', 'gatesOpen', 'startTime', 'timezone', 'venueName', 'streetAddress',
        'city', 'state', 'lat', 'lng', 'notice', 'admissionSummary', 'updatedAt'];
    }

    function isEvent(event) {
      return hasFields(event, getEventFormFields().concat(['seasonId', 'status', 'ownerUid']))
        && isId(event.seasonId)
        && isText(event.name, 80)
        && isDateInYear(event.date, getAfter(getPath('seasons', event.seasonId)).data.year)
        && isTime(event.gatesOpen)
        && isTime(event.startTime)
        && event.startTime >= event.gatesOpen
        && isTimeZone(event.timezone)
        && isText(event.venueName, 80)
        && isOptionalText(event.streetAddress, 120)
        && isText(event.city, 80)
        && isText(event.state, 20)
        && isOptionalLocation(event.lat, event.lng)
        && isOptionalText(event.notice, 280)
        && isOptionalText(event.admissionSummary, 160)
        && event.updatedAt == request.time;
    }

    function isAdmissionPrice(price) {
      return hasFields(price, ['label', 'priceCents', 'sort'])
        && isText(price.label, 40)
        && isInteger(price.priceCents, 0, 1000000)
        && isSort(price.sort);
    }

    match /events/{eventId} {
      function isEventOwner() {
        return isStaff() && getAfter(getPath('events', eventId)).data.ownerUid == request.auth.uid;
      }

      // Prices change only together with their event, which holds their summary.
      function isEventInCommit() {
        return getAfter(getPath('events', eventId)).data.updatedAt == request.time;
      }

      allow read;
      allow create: if isStaff()
        && isOwnCreate(eventId)
        && isEvent(request.resource.data)
        && request.resource.data.status == 'scheduled';
      allow update: if isStaff()
        && isOwnUpdate(getEventFormFields())
        && isEvent(request.resource.data);

      match /admissionPrices/{priceId} {
        allow read;
        allow create, update: if isEventOwner()
          && isEventInCommit()
          && isAdmissionPrice(request.resource.data);
        allow delete: if isEventOwner() && isEventInCommit();
      }

      match /eventClasses/{classId} {
        allow read;
        allow create: if isEventOwner()
          && isId(classId)
          && hasFields(request.resource.data, ['eventId', 'classId', 'sort', 'status'])
          && request.resource.data.eventId == eventId
          && request.resource.data.classId == classId
          && isSort(request.resource.data.sort)
          && request.resource.data.status == 'pending';
        allow update: if isEventOwner()
          && changesOnly(['sort'])
          && isSort(request.resource.data.sort);
      }
    }

    // Competitors and vehicles

    function isCompetitor(competitor) {
      return hasFields(competitor,
          ['firstName', 'lastName', 'hometown', 'active', 'createdAt', 'ownerUid'])
        && isText(competitor.firstName, 40)
        && isText(competitor.lastName, 40)
        && isOptionalText(competitor.hometown, 80)
        && competitor.active is bool;
    }

    match /competitors/{competitorId} {
      allow read;
      allow create: if isStaff()
        && isOwnCreate(competitorId)
        && isCompetitor(request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if isStaff()
        && isOwnUpdate(['firstName', 'lastName', 'hometown', 'active'])
        && isCompetitor(request.resource.data);
    }

    function isVehicle(vehicle) {
      return hasFields(vehicle, ['competitorId', 'name', 'vehicleType', 'ownerUid'])
        && isId(vehicle.competitorId)
        && isText(vehicle.name, 80)
        && isVehicleType(vehicle.vehicleType);
    }

    match /vehicles/{vehicleId} {
      allow read;
      allow create: if isStaff()
        && isOwnCreate(vehicleId)
        && isVehicle(request.resource.data)
        && existsAfter(getPath('competitors', request.resource.data.competitorId));
      allow update: if isStaff()
        && isOwnUpdate(['name', 'vehicleType'])
        && isVehicle(request.resource.data);
    }

    // Entries

    function getMutableEntryFields() {
      return ['competitorId', 'driverName', 'vehicleId', 'vehicleName', 'vehicleOwnerId',
        'hookOrder', 'exhibition', 'scratched'];
    }

    // The driver and vehicle differ per entry, so onEntryWrite checks the copied fields instead.
    function isEntry(entry) {
      return hasFields(entry, getMutableEntryFields().concat(['eventId', 'classId', 'ownerUid']))
        && isId(entry.eventId)
        && isId(entry.classId)
        && isId(entry.competitorId)
        && isId(entry.vehicleId)
        && isId(entry.vehicleOwnerId)
        && isText(entry.driverName, 81)
        && isText(entry.vehicleName, 80)
        && isInteger(entry.hookOrder, 1, 9999)
        && entry.exhibition is bool
        && entry.scratched is bool;
    }

    function isEventClassOfSeason(eventId, classId) {
      return existsAfter(/databases/$(database)/documents/events/$(eventId)/eventClasses/$(classId))
        && getAfter(getPath('classes', classId)).data.seasonId
          == getAfter(getPath('events', eventId)).data.seasonId;
    }

    match /entries/{entryId} {
      allow read;
      allow create: if isStaff()
        && isOwnCreate(entryId)
        && isEntry(request.resource.data)
        && isEventClassOfSeason(request.resource.data.eventId, request.resource.data.classId);
      // A copied field changes only together with the id that it was copied from.
      allow update: if isStaff()
        && isOwnUpdate(getMutableEntryFields())
        && isEntry(request.resource.data)
        && (changesAny(['competitorId']) || !changesAny(['driverName']))
        && (changesAny(['vehicleId']) || !changesAny(['vehicleName', 'vehicleOwnerId']));
    }

    // Hooks

    function getMutableHookFields() {
      return ['distanceMilliFt', 'fullPull', 'disqualified', 'dqReason', 'voided', 'revision',
        'operationId', 'recordedBy', 'recordedAt'];
    }

    function isHook(hook) {
      return hasFields(hook,
          getMutableHookFields().concat(['entryId', 'attempt', 'eventId', 'classId', 'ownerUid']))
        && isId(hook.entryId)
        && isInteger(hook.attempt, 1, 20)
        && isOptionalInteger(hook.distanceMilliFt, 0, 999990)
        && hook.fullPull is bool
        && hook.disqualified is bool
        && (hook.distanceMilliFt != null || hook.fullPull || hook.disqualified)
        && isOptionalText(hook.dqReason, 120)
        && hook.voided is bool
        && hook.revision is int
        && isId(hook.operationId)
        && hook.recordedBy == request.auth.uid
        && hook.recordedAt == request.time;
    }

    function matchesEntry(hook) {
      let entry = getAfter(getPath('entries', hook.entryId)).data;
      return entry.eventId == hook.eventId && entry.classId == hook.classId;
    }

    function isRevisionOf(hookRevision, hook, hookId) {
      return hookRevision.hookId == hookId
        && hookRevision.diff(hook).changedKeys().size() == 0
        && hookRevision.diff(hook).addedKeys() == ['hookId'].toSet()
        && hookRevision.diff(hook).removedKeys() == ['operationId', 'ownerUid'].toSet();
    }

    function hasRevisionCopy(hook, hookId) {
      return isRevisionOf(getAfter(getPath('hookRevisions', hook.operationId)).data, hook, hookId);
    }

    match /hooks/{hookId} {
      allow read;
      // The class status is not checked, so that a late upload is never lost.
      allow create: if isScorekeeper()
        && request.resource.data.ownerUid == request.auth.uid
        && isHook(request.resource.data)
        && hookId == request.resource.data.entryId + '_' + string(request.resource.data.attempt)
        && request.resource.data.revision == 1
        && matchesEntry(request.resource.data)
        && hasRevisionCopy(request.resource.data, hookId);
      allow update: if isScorekeeper()
        && isOwnUpdate(getMutableHookFields())
        && isHook(request.resource.data)
        && request.resource.data.revision == resource.data.revision + 1
        && hasRevisionCopy(request.resource.data, hookId);
    }

    function isCopyOfSavedHook(hookRevision, operationId) {
      let hook = getAfter(getPath('hooks', hookRevision.hookId)).data;
      return hook.operationId == operationId
        && hook.recordedAt == request.time
        && isRevisionOf(hookRevision, hook, hookRevision.hookId);
    }

    match /hookRevisions/{operationId} {
      allow read: if isStaff();
      allow create: if isScorekeeper() && isCopyOfSavedHook(request.resource.data, operationId);
    }

    // Sponsors

    function getSponsorFormFields() {
      return ['name', 'tier', 'logoUrl', 'description', 'website', 'sort'];
    }

    function isSponsor(sponsor) {
      return hasFields(sponsor, getSponsorFormFields().concat(['ownerUid']))
        && isText(sponsor.name, 80)
        && sponsor.tier in ['title', 'gold', 'silver', 'supporting']
        && isOptionalUrl(sponsor.logoUrl)
        && isOptionalText(sponsor.description, 1000)
        && isOptionalUrl(sponsor.website)
        && isSort(sponsor.sort);
    }

    match /sponsors/{sponsorId} {
      allow read;
      allow create: if isStaff() && isOwnCreate(sponsorId) && isSponsor(request.resource.data);
      allow update: if isStaff()
        && isOwnUpdate(getSponsorFormFields())
        && isSponsor(request.resource.data);
    }

    // Written by Cloud Functions only

    match /results/{entryId} {
      allow read;
    }

    match /standings/{classId} {
      allow read;
    }

    match /staffUsers/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
      allow read: if isStaff();
    }
  }
}
