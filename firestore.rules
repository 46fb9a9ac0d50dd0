rules_version = '2';

// Whatever is not allowed here is denied. Reviewers never reach Firestore, and
// all other writes go through Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner() {
      return request.auth != null && resource.data.ownerId == request.auth.uid;
    }

    function isOwnerCollection(name) {
      return name in [
        'users', 'entitlements', 'uploads', 'files', 'versions', 'pages',
        'reviewers', 'versionViews', 'annotations', 'comments', 'decisions',
        'diffResults', 'activity'
      ];
    }

    function changesOnlyPreferences() {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly([
        'locale', 'displayName', 'notificationsEnabled', 'activitySeenAt'
      ]);
    }

    // displayName: up to 60 code points, without control characters or
    // bidirectional overrides.
    function hasValidPreferences(user) {
      return user.locale in ['en', 'uk', 'pl', 'fr', 'de', 'es']
        && user.displayName is string
        && user.displayName.matches('[^\\p{Cc}\\x{202A}-\\x{202E}]{0,60}')
        && user.notificationsEnabled is bool
        && user.activitySeenAt is int
        && user.activitySeenAt >= 0;
    }

    match /{collectionName}/{documentId} {
      allow read: if isOwnerCollection(collectionName) && isOwner();
    }

    // No create, so a token that outlives its account cannot restore it.
    match /users/{userId} {
      allow update: if isOwner()
        && changesOnlyPreferences()
        && hasValidPreferences(request.resource.data);
    }
  }
}
