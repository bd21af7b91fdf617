rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions and the operator bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour, and must not leave new records behind.
    function isExistingUser(userId) {
      return isUser(userId) && exists(/databases/$(database)/documents/users/$(userId));
    }

    // Lets a client listen to a document before it is created and after it is deleted.
    function isMissing() {
      return isSignedIn() && resource == null;
    }

    function canReadRecord() {
      return isMissing() || isUser(resource.data.userId);
    }

    // A definition is a strategy or a scanner. The server validates the whole of one before use.
    function canReadDefinition() {
      return isMissing()
        || isUser(resource.data.ownerId)
        || (isSignedIn() && resource.data.isCatalogue == true);
    }

    function isOwnDefinition(documentId) {
      let data = request.resource.data;
      return isExistingUser(data.ownerId)
        && data.id == documentId
        && data.isCatalogue == false
        && data.name is string && data.name.size() > 0 && data.name.size() <= 60;
    }

    match /strategies/{strategyId} {
      function isValidStrategy(revision) {
        let data = request.resource.data;
        return isOwnDefinition(strategyId)
          && data.revision == revision
          && data.instruments is list && data.instruments.size() > 0 && data.instruments.size() <= 50;
      }

      allow read: if canReadDefinition();
      allow create: if isValidStrategy(1);
      allow update: if isUser(resource.data.ownerId) && isValidStrategy(resource.data.revision + 1);
      // Only the deleteStrategy function deletes, because it stops the deployments first.
    }

    match /scanners/{scannerId} {
      function isValidScanner() {
        return isOwnDefinition(scannerId)
          && !request.resource.data.keys().hasAny(['live', 'intervalMin', 'lastRunAt']);
      }

      allow read: if canReadDefinition();
      allow create: if isValidScanner();
      allow update: if isUser(resource.data.ownerId) && isValidScanner();
      // Only the deleteScanner function deletes, because it also ends the live scan.
    }

    match /watchlists/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isExistingUser(userId)
        && request.resource.data.keys().hasOnly(['userId', 'instruments'])
        && request.resource.data.userId == userId
        && request.resource.data.instruments is list
        && request.resource.data.instruments.size() <= 50;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /brokerStatuses/{userId} {
      allow get: if isUser(userId);
    }

    match /usage/{usageId} {
      allow get: if isUser(usageId.split('_')[0]);
    }

    // Server-written records. Each document, in subcollections too, carries its user's id.
    match /{collection}/{documentId}/{subcollectionPath=**} {
      allow read: if collection in [
        'backtests', 'latestBacktests', 'luckChecks', 'deployments', 'signals', 'orders',
        'positions', 'scans', 'liveScans'
      ] && canReadRecord();
    }

    match /{collection}/{documentId} {
      allow read: if collection in ['indicatorListings', 'calendars', 'baskets'] && isSignedIn();
    }
  }
}
