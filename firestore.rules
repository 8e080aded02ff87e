rules_version = '2';

// Anything not allowed here is denied. The server creates and deletes every document.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      allow get: if isOwner() && isActive(resource.data);
      allow update: if isOwner() && isActive(resource.data)
        && isSettingsUpdate(request.resource.data);

      match /facts/{factId} {
        allow read: if isActiveOwner();
        allow update: if isActiveOwner() && isFactEdit(request.resource.data);
      }

      match /sessions/{sessionId} {
        allow read: if isActiveOwner();
      }

      match /nudges/{nudgeId} {
        allow read: if isActiveOwner();
      }

      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // A deleted account's ID token stays valid for up to an hour.
      function isActiveOwner() {
        return isOwner() && isActive(get(/databases/$(database)/documents/users/$(uid)).data);
      }
    }

    function isActive(user) {
      return !('deletionRequestedAt' in user);
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // Mirrors userSettingsSchema in contract/user.ts.
    function isSettingsUpdate(user) {
      return getChangedFields().hasOnly([
          'level', 'levelMode', 'timezone', 'notifyEnabled', 'notifyWindowStart',
          'notifyWindowEnd', 'subtitlesDefault', 'glossEnabled', 'pushToken', 'nudgeCheckAt'
        ])
        && user.level in ['beginner', 'intermediate', 'advanced']
        && user.levelMode in ['auto', 'manual']
        && (user.levelMode == 'manual' || user.level == user.autoLevel)
        && user.timezone.matches('[\\w+\\-/:]{1,64}')
        && user.notifyEnabled is bool
        && isLocalTime(user.notifyWindowStart)
        && isLocalTime(user.notifyWindowEnd)
        && user.subtitlesDefault is bool
        && user.glossEnabled is bool
        && (user.pushToken == null || (user.pushToken is string && user.pushToken.size() <= 4096))
        && isNudgeCheckValid(user);
    }

    // The nudge job queries nudgeCheckAt, so a changed schedule must reset it to the server time.
    function isNudgeCheckValid(user) {
      return !getChangedFields().hasAny([
          'timezone', 'notifyEnabled', 'notifyWindowStart', 'notifyWindowEnd', 'nudgeCheckAt'
        ])
        || user.nudgeCheckAt == request.time;
    }

    function isLocalTime(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    // Mirrors factTextSchema in contract/fact.ts. A pattern counts code points; size() does not.
    function isFactEdit(fact) {
      return getChangedFields().hasOnly(['text', 'updatedAt'])
        && fact.updatedAt == request.time
        && fact.text.matches('(?s).{1,200}')
        && !fact.text.matches('[\\s\\v\\p{Z}\\x{200B}\\x{2060}\\x{3164}\\x{FEFF}]*');
    }
  }
}
