rules_version = '2';

// Whatever is not allowed here is denied. Rows, heads, access, devices and receipts are written
// only by the functions. Rights come from the access document, never from a token's claims.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function me() {
      return get(/databases/$(database)/documents/access/$(request.auth.uid)).data;
    }

    // Readable when inactive too: this is how a device hears of a deactivation at once.
    match /access/{userId} {
      allow get: if isUser(userId);
    }

    match /organisations/{orgId} {
      function isMember() {
        return request.auth != null && me().active == true && me().orgId == orgId;
      }

      function isAdmin() {
        return isMember() && me().role == 'admin';
      }

      function stored(collection, id) {
        return get(/databases/$(database)/documents/organisations/$(orgId)/$(collection)/$(id)).data;
      }

      match /scopes/shared {
        allow get: if isMember();
      }

      match /scopes/shared/{collection}/{id} {
        allow read: if collection in [
          'organisation', 'workflows', 'forms', 'templates', 'lists', 'systems', 'defects'
        ] && isMember();
        allow read: if collection in ['teams', 'users']
          && isMember() && me().role in ['admin', 'manager', 'inspector'];
        allow read: if collection == 'activity' && isAdmin();
      }

      match /scopes/{siteId} {
        allow read: if isAdmin() || (isMember() && resource.data.teamIds.hasAny(me().teamIds));
      }

      match /scopes/{siteId}/{collection}/{id} {
        allow read: if collection in [
          'sites', 'buildings', 'plans', 'drawings', 'census', 'awaited', 'items', 'records',
          'issues', 'inspections', 'checklists', 'results', 'conflicts', 'events'
        ] && (isAdmin() || (isMember() && stored('scopes', siteId).teamIds.hasAny(me().teamIds)));
      }

      match /people/{userId} {
        function isOwner() {
          return isUser(userId) && isMember();
        }

        function isText(value, longest) {
          return value is string && value.size() <= longest;
        }

        function isCount(value) {
          return value is int && value >= 0;
        }

        function isDeviceStatus(data, code) {
          return data.keys().hasOnly(
              ['orgId', 'code', 'platform', 'lastSyncAt', 'changes', 'uploads', 'drafts'])
            && data.orgId == orgId && data.code == code && isText(data.platform, 40)
            && isCount(data.lastSyncAt)
            && isCount(data.changes) && isCount(data.uploads) && isCount(data.drafts);
        }

        function isDraft(data) {
          return data.keys().hasOnly(['orgId', 'kind', 'updatedAt', 'json'])
            && data.orgId == orgId && data.kind in ['form', 'workflow']
            && isCount(data.updatedAt) && isText(data.json, 1000000);
        }

        match /deviceStatus/{code} {
          allow read: if isOwner() || isAdmin();
          allow create, update: if isOwner() && isDeviceStatus(request.resource.data, code)
            && userId in stored('devices', code).userIds;
          allow delete: if isOwner();
        }

        match /drafts/{id} {
          allow read, delete: if isOwner();
          allow create, update: if isOwner() && isAdmin() && isDraft(request.resource.data);
        }
      }
    }
  }
}
