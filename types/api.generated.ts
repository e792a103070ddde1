// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Apply a batch of operations, in order
         * @description An invalid or forbidden operation is rejected and the others apply. A repeated operation id returns its first result.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        orgId: string;
                        operations: components["schemas"]["Operation"][];
                    };
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SyncResponse"];
                    };
                };
                /** @description The last result is a conflict. Earlier operations are committed; later ones were not processed. */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SyncResponse"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/jobs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Read a snapshot of the organization, or its changes since a cursor
         * @description A snapshot has every open job, the latest 1,000 finished jobs, and all customers, members and templates. After 410 CURSOR_EXPIRED, take a new snapshot.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `cursor` of an earlier response. Omit it for a snapshot. */
                    since?: string;
                    /** @description With `since`: how long to wait for a change. */
                    timeoutSeconds?: number | null;
                };
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ChangeFeed"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server can query its database */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{jobId}/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add a JPEG photo to a job
         * @description The photo is stored upright and without metadata. Repeating an `id` returns the first result.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    jobId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /**
                         * Format: uuid
                         * @description Makes a retry idempotent. The server generates one if it is omitted.
                         */
                        id?: string;
                        caption?: string;
                        /** @description Ignored: the server measures the photo. */
                        width?: string;
                        /** @description Ignored: the server measures the photo. */
                        height?: string;
                        /**
                         * Format: date-time
                         * @description Capture time, clamped to the server clock.
                         */
                        createdAt?: string;
                        /** Format: binary */
                        file: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StoredMedia"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/jobs/{jobId}/media/{mediaId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a photo or its thumbnail */
        get: {
            parameters: {
                query?: {
                    size?: "full" | "thumbnail";
                };
                header?: never;
                path: {
                    jobId: string;
                    mediaId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The photo. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": string;
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/customers/import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import customers from a CSV file (managers)
         * @description Adds all new customers in one transaction, or none after an error. Duplicates and problem rows are skipped and reported, and stored customers never change. A duplicate has the same name as another record, shares its phone, email or address, and differs in none of them.
         */
        post: {
            parameters: {
                query?: {
                    /** @description `true` returns the report and adds nothing. */
                    dryRun?: string;
                };
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** @description A ColumnMapping as JSON. It replaces the detected mapping. */
                        mapping?: string;
                        /** @description `true` returns the report and adds nothing. */
                        dryRun?: string;
                        /** Format: binary */
                        file: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CustomerImportReport"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/customers/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export all customers as CSV (managers) */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description CSV in UTF-8. Text that a spreadsheet would read as a formula or a number starts with an apostrophe. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/csv": string;
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/jobs/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Export all jobs as CSV (managers)
         * @description One row a job. A cell over 32,000 characters continues in further rows with the same job number.
         */
        get: {
            parameters: {
                query?: {
                    timeZone?: string;
                };
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description CSV in UTF-8. Text that a spreadsheet would read as a formula or a number starts with an apostrophe. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/csv": string;
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Find the coordinates of an address
         * @description Searches the organization's own pins, then the imported address points and postcodes. Only an exact, unambiguous match is `matched`.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        orgId: string;
                        address: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["GeocodeResult"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/authorize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Show the sign-in, registration or recovery form
         * @description Starts the authorization code flow of RFC 8252 with PKCE. Open it in the system browser.
         */
        get: {
            parameters: {
                query: {
                    code_challenge: string;
                    code_challenge_method: "S256";
                    state: string;
                    /** @description One of AUTH_REDIRECT_URIS. */
                    redirect_uri: string;
                    form?: "sign-in" | "register" | "recover";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The form. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The authorization request is invalid. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit the sign-in form */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/x-www-form-urlencoded": {
                        code_challenge: string;
                        /** @enum {string} */
                        code_challenge_method: "S256";
                        state: string;
                        /** @description One of AUTH_REDIRECT_URIS. */
                        redirect_uri: string;
                        email: string;
                        password: string;
                    };
                };
            };
            responses: {
                /** @description A redirect to `redirect_uri` with `code` and `state`. */
                303: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The form with its errors, or the page for an invalid authorization request. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The form, after too many failed attempts. */
                429: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The form, after a server error. */
                500: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an account */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/x-www-form-urlencoded": {
                        code_challenge: string;
                        /** @enum {string} */
                        code_challenge_method: "S256";
                        state: string;
                        /** @description One of AUTH_REDIRECT_URIS. */
                        redirect_uri: string;
                        displayName: string;
                        email: string;
                        password: string;
                    };
                };
            };
            responses: {
                /** @description A page with the new recovery code. Its Continue link is `redirect_uri` with `code` and `state`. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The form with its errors, or the page for an invalid authorization request. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The form, after too many failed attempts. */
                429: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The form, after a server error. */
                500: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/recover": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a new password with a recovery code, and revoke the account's tokens */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/x-www-form-urlencoded": {
                        code_challenge: string;
                        /** @enum {string} */
                        code_challenge_method: "S256";
                        state: string;
                        /** @description One of AUTH_REDIRECT_URIS. */
                        redirect_uri: string;
                        email: string;
                        /** @description Letter case, spaces and dashes are ignored. */
                        recoveryCode: string;
                        /** @description The new password. */
                        password: string;
                    };
                };
            };
            responses: {
                /** @description A page with the new recovery code. Its Continue link is `redirect_uri` with `code` and `state`. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The form with its errors, or the page for an invalid authorization request. */
                400: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The form, after too many failed attempts. */
                429: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description The form, after a server error. */
                500: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/html": string;
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange an authorization code for a session token
         * @description A code works once, within 10 minutes. The token expires 90 days after its last use.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        code: string;
                        codeVerifier: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        /** Sign out, revoking the caller's session token */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in user and their organizations */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /**
         * Delete the account
         * @description Anonymizes the user and keeps their past work. An organization with no other member is deleted with its media. The only manager of an organization with other members gets LAST_MANAGER.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        password: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /** Change the signed-in user's name or phone number */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["ProfileChanges"];
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Account"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Change the password
         * @description Revokes the account's other sessions and its API tokens.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        currentPassword: string;
                        newPassword: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/recovery-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace the recovery code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        password: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RecoveryCode"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the organizations that the token can access
         * @description An API token gets its one organization.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["UserOrganization"][];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        /** Create an organization, with the caller as its manager */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["UserOrganization"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the members
         * @description Includes removed members with `active: false`, because past work refers to them.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["MemberList"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove a member
         * @description Managers only. Unassigns the member's open jobs, and revokes their unused invites and API tokens. One manager must remain.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /**
         * Change a member's role
         * @description Managers only. Demotion revokes the member's unused invites and API tokens. One manager must remain.
         */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    userId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        role: components["schemas"]["Role"];
                    };
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Member"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/orgs/{orgId}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the unused, unexpired invites, newest first
         * @description Managers only.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["InviteList"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Create an invite code
         * @description Managers only. The code works once, within 7 days.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        role: components["schemas"]["Role"];
                    };
                };
            };
            responses: {
                /** @description Success. */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Invite"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/invites/{inviteId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Revoke an unused invite
         * @description Managers only.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    inviteId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Join an organization with an invite code
         * @description A caller who is already a member keeps their role, and the code stays unused.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description Letter case, spaces and dashes are ignored. */
                        code: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["UserOrganization"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/api-tokens": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the organization's API tokens, newest first
         * @description Managers only.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiTokenList"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Create an API token
         * @description Managers only. The token acts as the caller in this organization until it is revoked. It cannot manage accounts, members, invites or tokens.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CreatedApiToken"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/api-tokens/{tokenId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Revoke an API token
         * @description Managers only.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    tokenId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search and page through finished jobs, newest first */
        get: {
            parameters: {
                query?: {
                    /** @description Part of a job number, customer name, phone, bike, address or note. Case and accents are ignored. */
                    search?: string;
                    /** @description Inclusive. */
                    completedFrom?: string;
                    /** @description Exclusive. */
                    completedBefore?: string;
                    /** @description Comma-separated user ids, or `unassigned`. */
                    mechanicIds?: string;
                    customerId?: string;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HistoryPage"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/jobs/{jobId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a job */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    jobId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Job"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/jobs/{jobId}/service-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a job's checklist items, in order */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    jobId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ServiceItem"][];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        /** Append a checklist item (managers) */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    jobId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id?: string;
                        title: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ServiceItem"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/jobs/{jobId}/service-items/{serviceItemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a checklist item, if it exists (managers) */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    jobId: string;
                    serviceItemId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /** Tick a checklist item, or rename or move it (managers) */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    jobId: string;
                    serviceItemId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        title?: string;
                        /** @description The new index of the item. An index past the end moves it to the end. */
                        position?: number;
                        done?: boolean;
                    };
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ServiceItem"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/orgs/{orgId}/customers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List all customers, by name */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Customer"][];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        /** Create a customer (managers) */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        phone?: string;
                        email?: string | null;
                        address?: string;
                        lat?: number | null;
                        lng?: number | null;
                        /** Format: uuid */
                        id?: string;
                    };
                };
            };
            responses: {
                /** @description Success. */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Customer"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/orgs/{orgId}/customers/{customerId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a customer */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    customerId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Customer"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /**
         * Delete a customer, if it exists (managers)
         * @description A customer who has jobs is refused with 409 CUSTOMER_HAS_JOBS and their `count`.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    customerId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Success. */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /** Change fields of a customer (managers) */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    orgId: string;
                    customerId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        phone?: string;
                        email?: string | null;
                        address?: string;
                        lat?: number | null;
                        lng?: number | null;
                    };
                };
            };
            responses: {
                /** @description Success. */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Customer"];
                    };
                };
                /** @description A coded error. */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorBody"];
                    };
                };
            };
        };
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Account: {
            user: components["schemas"]["User"];
            organizations: components["schemas"]["UserOrganization"][];
        };
        ApiToken: {
            /** Format: uuid */
            id: string;
            name: string;
            /**
             * Format: uuid
             * @description The manager that the token acts as.
             */
            userId: string;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description Updated at most once an hour.
             */
            lastUsedAt: string | null;
        };
        ApiTokenList: {
            apiTokens: components["schemas"]["ApiToken"][];
        };
        ChangeFeed: {
            cursor: string;
            organization: components["schemas"]["Organization"];
            jobs: components["schemas"]["Job"][];
            customers: components["schemas"]["Customer"][];
            members: components["schemas"]["Member"][];
            templates: components["schemas"]["Template"][];
            /** @description Ids of deleted jobs, customers and templates. */
            deletedIds: string[];
        };
        /** @description Column indexes for each field. `name` and `address` join their columns in order; the others take the first value. In `name`, a full-name column replaces the other columns, and a company column is the last resort. */
        ColumnMapping: {
            /** @default [] */
            name?: number[];
            /** @default [] */
            phone?: number[];
            /** @default [] */
            email?: number[];
            /** @default [] */
            address?: number[];
            /** @default [] */
            lat?: number[];
            /** @default [] */
            lng?: number[];
        };
        CreatedApiToken: {
            /** Format: uuid */
            id: string;
            name: string;
            /**
             * Format: uuid
             * @description The manager that the token acts as.
             */
            userId: string;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description Updated at most once an hour.
             */
            lastUsedAt: string | null;
            /** @description The bearer token. No other response includes it. */
            token: string;
        };
        Customer: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            phone: string;
            email: string | null;
            address: string;
            lat: number | null;
            lng: number | null;
        };
        CustomerImportColumn: {
            index: number;
            header: string;
            sample: string;
        };
        /** @enum {string} */
        CustomerImportField: "name" | "phone" | "email" | "address" | "lat" | "lng";
        CustomerImportProblem: {
            /** @description Counts from 1, as a spreadsheet does. */
            rowNumber: number;
            /** @description Null when the reason concerns the whole row. */
            field: components["schemas"]["CustomerImportField"] | null;
            reason: components["schemas"]["CustomerImportProblemReason"];
            /** @description The start of the invalid value, or of the row. */
            value: string;
        };
        /**
         * @description ROUNDED_PHONE: a spreadsheet saved the number as 1.8E+10. EXTRA_CELLS: the row is wider than the header. SUMMARY_ROW: the row starts with "Total".
         * @enum {string}
         */
        CustomerImportProblemReason: "MISSING_NAME" | "TOO_LONG" | "INVALID_CHARACTER" | "INVALID_EMAIL" | "INVALID_COORDINATES" | "ROUNDED_PHONE" | "EXTRA_CELLS" | "SUMMARY_ROW";
        /** @description Each list of rows holds at most 100 entries. */
        CustomerImportReport: {
            dryRun: boolean;
            /** @description Rows above the header are titles. Null for a file with no header. */
            headerRowNumber: number | null;
            columns: components["schemas"]["CustomerImportColumn"][];
            mapping: components["schemas"]["ColumnMapping"];
            /** @description The first 10 rows without a problem. */
            preview: {
                /** @description Counts from 1, as a spreadsheet does. */
                rowNumber: number;
                name: string;
                phone: string;
                email: string | null;
                address: string;
                lat: number | null;
                lng: number | null;
            }[];
            /** @description Up to 6 non-ASCII words of new customers. If they are garbled, save the file as UTF-8. */
            encodingSamples: string[];
            /** @description Equals newCount + duplicateCount + problemCount. */
            rowCount: number;
            /** @description Customers added, or that a dry run would add. */
            newCount: number;
            duplicateCount: number;
            problemCount: number;
            omittedValueCount: number;
            /** @description Rows that match a stored customer or an earlier row. They are skipped. */
            duplicates: {
                /** @description Counts from 1, as a spreadsheet does. */
                rowNumber: number;
                name: string;
            }[];
            /** @description Skipped rows. Importing the corrected file adds only these. */
            problems: components["schemas"]["CustomerImportProblem"][];
            /** @description Values that are not stored: a second phone number or email address, or a new detail of a duplicate. */
            omittedValues: {
                /** @description Counts from 1, as a spreadsheet does. */
                rowNumber: number;
                field: components["schemas"]["CustomerImportField"];
                value: string;
            }[];
        };
        ErrorBody: {
            code: components["schemas"]["ErrorCode"];
            message: string;
            /** @description Path of the invalid field. */
            field?: string;
            /** @description The limit that the request exceeds. */
            limit?: number;
            /** @description Number of rows that prevent the request. */
            count?: number;
            /** @description The row of an imported file that cannot be parsed. */
            rowNumber?: number;
        };
        /** @enum {string} */
        ErrorCode: "VALIDATION_FAILED" | "MALFORMED_REQUEST" | "INVALID_AUTHORIZATION_CODE" | "INVALID_PASSWORD" | "INVALID_INVITE_CODE" | "UNAUTHENTICATED" | "NOT_A_MEMBER" | "MANAGER_REQUIRED" | "SESSION_REQUIRED" | "ROUTE_NOT_FOUND" | "JOB_NOT_FOUND" | "CUSTOMER_NOT_FOUND" | "SERVICE_ITEM_NOT_FOUND" | "MEMBER_NOT_FOUND" | "INVITE_NOT_FOUND" | "API_TOKEN_NOT_FOUND" | "MEDIA_NOT_FOUND" | "CONFLICT" | "DUPLICATE_ID" | "LAST_MANAGER" | "CUSTOMER_HAS_JOBS" | "CURSOR_EXPIRED" | "PAYLOAD_TOO_LARGE" | "INVALID_IMAGE" | "IMPORT_FILE_IS_WORKBOOK" | "IMPORT_FILE_NOT_TEXT" | "IMPORT_FILE_EMPTY" | "IMPORT_INVALID_QUOTE" | "IMPORT_NAME_COLUMN_MISSING" | "LIMIT_EXCEEDED" | "INVALID_TRANSITION" | "RATE_LIMITED" | "INTERNAL_ERROR" | "DATABASE_UNAVAILABLE";
        GeocodeCandidate: {
            label: string;
            lat: number;
            lng: number;
            /** @enum {string} */
            precision: "address" | "street" | "postcode";
            /** @description True when the street or city is spelled differently from `address`. */
            corrected: boolean;
        };
        GeocodeResult: {
            /** @enum {string} */
            status: "matched" | "needsConfirmation" | "notFound";
            /** @description Present only when `status` is `matched`. */
            lat?: number;
            /** @description Present only when `status` is `matched`. */
            lng?: number;
            /** @description Best first, at most 5. One for `matched`, none for `notFound`. */
            candidates: components["schemas"]["GeocodeCandidate"][];
        };
        HistoryPage: {
            jobs: components["schemas"]["Job"][];
            /** @description Null on the last page. */
            nextCursor: string | null;
        };
        Invite: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            code: string;
            role: components["schemas"]["Role"];
            /** Format: uuid */
            createdBy: string;
            /** Format: date-time */
            expiresAt: string;
        };
        InviteList: {
            invites: components["schemas"]["Invite"][];
        };
        Job: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            number: number;
            /** Format: uuid */
            customerId: string;
            bike: string;
            address: string;
            lat: number | null;
            lng: number | null;
            /** Format: date-time */
            collectionAt: string | null;
            /** Format: date-time */
            dropoffAt: string | null;
            /** Format: uuid */
            assignedMechanicId: string | null;
            requirements: string;
            report: string;
            status: components["schemas"]["JobStatus"];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            completedAt: string | null;
            /** @description Starts at 1. */
            version: number;
            /** @description Ordered by `position`, which counts from 0. */
            serviceItems: components["schemas"]["ServiceItem"][];
            /** @description Oldest first. */
            notes: components["schemas"]["Note"][];
            /** @description Oldest first. */
            media: components["schemas"]["Media"][];
            /** @description In the order that the server applied them. */
            statusEvents: components["schemas"]["StatusEvent"][];
        };
        /** @enum {string} */
        JobStatus: "booked" | "collected" | "in_progress" | "awaiting_parts" | "ready" | "delivered" | "cancelled";
        Media: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            jobId: string;
            /** Format: uuid */
            uploaderId: string;
            storageKey: string;
            caption: string | null;
            width: number;
            height: number;
            /**
             * @description Always `done` on the server.
             * @enum {string}
             */
            uploadState: "queued" | "uploading" | "done" | "failed";
            /** Format: date-time */
            createdAt: string;
        };
        Member: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            /** Format: uuid */
            userId: string;
            role: components["schemas"]["Role"];
            active: boolean;
            displayName: string;
            phone: string | null;
        };
        MemberList: {
            members: components["schemas"]["Member"][];
        };
        Note: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            jobId: string;
            /** Format: uuid */
            authorId: string;
            kind: components["schemas"]["NoteKind"];
            body: string;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        NoteKind: "internal" | "customer";
        Operation: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "job.create";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
                /** Format: uuid */
                customerId: string;
                bike?: string;
                address?: string;
                lat?: number | null;
                lng?: number | null;
                /** Format: date-time */
                collectionAt?: string | null;
                /** Format: date-time */
                dropoffAt?: string | null;
                /** Format: uuid */
                assignedMechanicId?: string | null;
                requirements?: string;
                report?: string;
                serviceItems?: {
                    /** Format: uuid */
                    id: string;
                    title: string;
                }[];
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "job.update";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
                changedFields: {
                    /** Format: uuid */
                    customerId?: string;
                    bike?: string;
                    address?: string;
                    lat?: number | null;
                    lng?: number | null;
                    /** Format: date-time */
                    collectionAt?: string | null;
                    /** Format: date-time */
                    dropoffAt?: string | null;
                    /** Format: uuid */
                    assignedMechanicId?: string | null;
                    requirements?: string;
                    report?: string;
                };
                baseValues: {
                    /** Format: uuid */
                    customerId?: string;
                    bike?: string;
                    address?: string;
                    lat?: number | null;
                    lng?: number | null;
                    /** Format: date-time */
                    collectionAt?: string | null;
                    /** Format: date-time */
                    dropoffAt?: string | null;
                    /** Format: uuid */
                    assignedMechanicId?: string | null;
                    requirements?: string;
                    report?: string;
                };
            };
            version: number;
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "job.delete";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "status.change";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
                from: components["schemas"]["JobStatus"];
                to: components["schemas"]["JobStatus"];
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "note.create";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
                /** Format: uuid */
                noteId: string;
                kind: components["schemas"]["NoteKind"];
                body: string;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "serviceItem.create";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
                /** Format: uuid */
                serviceItemId: string;
                title: string;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "serviceItem.rename";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
                /** Format: uuid */
                serviceItemId: string;
                title: string;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "serviceItem.reorder";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
                /** Format: uuid */
                serviceItemId: string;
                /** @description The new index of the item. An index past the end moves it to the end. */
                position: number;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "serviceItem.delete";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
                /** Format: uuid */
                serviceItemId: string;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "serviceItem.setDone";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                jobId: string;
                /** Format: uuid */
                serviceItemId: string;
                done: boolean;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "customer.create";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                customerId: string;
                name: string;
                phone?: string;
                email?: string | null;
                address?: string;
                lat?: number | null;
                lng?: number | null;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "customer.update";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                customerId: string;
                changedFields: {
                    name?: string;
                    phone?: string;
                    email?: string | null;
                    address?: string;
                    lat?: number | null;
                    lng?: number | null;
                };
                baseValues: {
                    name?: string;
                    phone?: string;
                    email?: string | null;
                    address?: string;
                    lat?: number | null;
                    lng?: number | null;
                };
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "customer.delete";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                customerId: string;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "template.save";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                templateId: string;
                name: string;
                itemTitles: string[];
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "template.delete";
            /** Format: date-time */
            createdAt: string;
            payload: {
                /** Format: uuid */
                templateId: string;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            op: "organization.update";
            /** Format: date-time */
            createdAt: string;
            payload: {
                name?: string;
                defaultScope?: components["schemas"]["Scope"];
            };
        };
        OperationResult: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            outcome: "applied";
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            outcome: "superseded";
            currentStatus: components["schemas"]["JobStatus"];
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            outcome: "rejected";
            code: components["schemas"]["ErrorCode"];
            message: string;
            /** @description Path of the invalid field. */
            field?: string;
            /** @description The limit that the request exceeds. */
            limit?: number;
            /** @description Number of rows that prevent the request. */
            count?: number;
            /** @description The row of an imported file that cannot be parsed. */
            rowNumber?: number;
        } | {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            outcome: "conflict";
            job?: components["schemas"]["Job"];
            customer?: components["schemas"]["Customer"];
        };
        Organization: {
            /** Format: uuid */
            id: string;
            name: string;
            defaultScope: components["schemas"]["Scope"];
            /** Format: uuid */
            createdBy: string;
            /** Format: date-time */
            createdAt: string;
        };
        ProfileChanges: {
            displayName?: string;
            /** @description Null or empty removes the number. */
            phone?: string | null;
        };
        RecoveryCode: {
            recoveryCode: string;
        };
        /** @enum {string} */
        Role: "manager" | "mechanic";
        /** @enum {string} */
        Scope: "mechanic" | "customer" | "all";
        ServiceItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            jobId: string;
            title: string;
            done: boolean;
            position: number;
            /** Format: uuid */
            doneBy: string | null;
            /** Format: date-time */
            doneAt: string | null;
        };
        Session: {
            token: string;
        };
        /** @constant */
        SharedRules: {
            STATUS_TRANSITIONS: {
                mechanic: {
                    booked: [
                        "collected",
                        "cancelled"
                    ];
                    collected: [
                        "in_progress",
                        "cancelled"
                    ];
                    in_progress: [
                        "ready",
                        "awaiting_parts",
                        "cancelled"
                    ];
                    awaiting_parts: [
                        "in_progress",
                        "cancelled"
                    ];
                    ready: [
                        "delivered",
                        "cancelled"
                    ];
                    delivered: never[];
                    cancelled: never[];
                };
                manager: {
                    booked: [
                        "collected",
                        "cancelled"
                    ];
                    collected: [
                        "in_progress",
                        "cancelled"
                    ];
                    in_progress: [
                        "ready",
                        "awaiting_parts",
                        "cancelled"
                    ];
                    awaiting_parts: [
                        "in_progress",
                        "cancelled"
                    ];
                    ready: [
                        "delivered",
                        "cancelled"
                    ];
                    delivered: [
                        "in_progress"
                    ];
                    cancelled: [
                        "in_progress"
                    ];
                };
            };
            FINISHED_STATUSES: [
                "delivered",
                "cancelled"
            ];
            LIMITS: {
                MAX_NAME_LENGTH: 200;
                MAX_PHONE_LENGTH: 50;
                MAX_EMAIL_LENGTH: 254;
                MAX_ADDRESS_LENGTH: 300;
                MAX_SEARCH_LENGTH: 200;
                MAX_NOTE_LENGTH: 2000;
                MAX_TEXT_LENGTH: 10000;
                MIN_PASSWORD_LENGTH: 8;
                MAX_PASSWORD_LENGTH: 1024;
                INVITE_CODE_LENGTH: 8;
                MAX_SERVICE_ITEMS_PER_JOB: 200;
                MAX_PHOTOS_PER_JOB: 200;
                MAX_PHOTOS_PER_ACTION: 10;
                MAX_PHOTO_BYTES: 10485760;
                MAX_PHOTO_SIDE_PIXELS: 2048;
                MAX_SYNC_OPERATIONS: 200;
                MAX_SYNC_BYTES: 2097152;
                MAX_CACHED_FINISHED_JOBS: 1000;
                MAX_CUSTOMERS: 25000;
                MAX_TEMPLATES: 200;
                MAX_IMPORT_BYTES: 20971520;
                MAX_IMPORT_ROWS: 25000;
                MAX_IMPORT_COLUMNS: 500;
            };
            EMAIL_PATTERN: "^[^\\s@]+@[^\\s@.]+(\\.[^\\s@.]+)+$";
        };
        StatusEvent: {
            /**
             * Format: uuid
             * @description The id of the status.change operation.
             */
            id: string;
            /** Format: uuid */
            jobId: string;
            from: components["schemas"]["JobStatus"];
            to: components["schemas"]["JobStatus"];
            /** Format: uuid */
            byUserId: string;
            /** Format: date-time */
            at: string;
            /** @description True when `from` was not the current status, so the status did not change. */
            superseded: boolean;
        };
        StoredMedia: {
            /** Format: uuid */
            id: string;
            storageKey: string;
        };
        SyncResponse: {
            results: components["schemas"]["OperationResult"][];
        };
        Template: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            orgId: string;
            name: string;
            itemTitles: string[];
        };
        User: {
            /** Format: uuid */
            id: string;
            email: string;
            displayName: string;
            phone: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        UserOrganization: {
            /** Format: uuid */
            id: string;
            name: string;
            defaultScope: components["schemas"]["Scope"];
            /** Format: uuid */
            createdBy: string;
            /** Format: date-time */
            createdAt: string;
            role: components["schemas"]["Role"];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type Account = components['schemas']['Account'];
export type ApiToken = components['schemas']['ApiToken'];
export type ApiTokenList = components['schemas']['ApiTokenList'];
export type ChangeFeed = components['schemas']['ChangeFeed'];
export type ColumnMapping = components['schemas']['ColumnMapping'];
export type CreatedApiToken = components['schemas']['CreatedApiToken'];
export type Customer = components['schemas']['Customer'];
export type CustomerImportColumn = components['schemas']['CustomerImportColumn'];
export type CustomerImportField = components['schemas']['CustomerImportField'];
export type CustomerImportProblem = components['schemas']['CustomerImportProblem'];
export type CustomerImportProblemReason = components['schemas']['CustomerImportProblemReason'];
export type CustomerImportReport = components['schemas']['CustomerImportReport'];
export type ErrorBody = components['schemas']['ErrorBody'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type GeocodeCandidate = components['schemas']['GeocodeCandidate'];
export type GeocodeResult = components['schemas']['GeocodeResult'];
export type HistoryPage = components['schemas']['HistoryPage'];
export type Invite = components['schemas']['Invite'];
export type InviteList = components['schemas']['InviteList'];
export type Job = components['schemas']['Job'];
export type JobStatus = components['schemas']['JobStatus'];
export type Media = components['schemas']['Media'];
export type Member = components['schemas']['Member'];
export type MemberList = components['schemas']['MemberList'];
export type Note = components['schemas']['Note'];
export type NoteKind = components['schemas']['NoteKind'];
export type Operation = components['schemas']['Operation'];
export type OperationResult = components['schemas']['OperationResult'];
export type Organization = components['schemas']['Organization'];
export type ProfileChanges = components['schemas']['ProfileChanges'];
export type RecoveryCode = components['schemas']['RecoveryCode'];
export type Role = components['schemas']['Role'];
export type Scope = components['schemas']['Scope'];
export type ServiceItem = components['schemas']['ServiceItem'];
export type Session = components['schemas']['Session'];
export type SharedRules = components['schemas']['SharedRules'];
export type StatusEvent = components['schemas']['StatusEvent'];
export type StoredMedia = components['schemas']['StoredMedia'];
export type SyncResponse = components['schemas']['SyncResponse'];
export type Template = components['schemas']['Template'];
export type User = components['schemas']['User'];
export type UserOrganization = components['schemas']['UserOrganization'];
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
