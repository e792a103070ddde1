// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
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
        get?: never;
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
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Account: {
            user: components["schemas"]["User"];
            organizations: components["schemas"]["UserOrganization"][];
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
        ErrorBody: {
            code: components["schemas"]["ErrorCode"];
            message: string;
            /** @description Path of the invalid field. */
            field?: string;
            /** @description The limit that the request exceeds. */
            limit?: number;
            /** @description Number of rows that prevent the request. */
            count?: number;
        };
        /** @enum {string} */
        ErrorCode: "VALIDATION_FAILED" | "MALFORMED_REQUEST" | "INVALID_AUTHORIZATION_CODE" | "INVALID_PASSWORD" | "INVALID_INVITE_CODE" | "UNAUTHENTICATED" | "NOT_A_MEMBER" | "MANAGER_REQUIRED" | "SESSION_REQUIRED" | "ROUTE_NOT_FOUND" | "JOB_NOT_FOUND" | "CUSTOMER_NOT_FOUND" | "SERVICE_ITEM_NOT_FOUND" | "MEMBER_NOT_FOUND" | "INVITE_NOT_FOUND" | "API_TOKEN_NOT_FOUND" | "MEDIA_NOT_FOUND" | "CONFLICT" | "DUPLICATE_ID" | "LAST_MANAGER" | "CUSTOMER_HAS_JOBS" | "CURSOR_EXPIRED" | "PAYLOAD_TOO_LARGE" | "INVALID_IMAGE" | "LIMIT_EXCEEDED" | "INVALID_TRANSITION" | "RATE_LIMITED" | "INTERNAL_ERROR" | "DATABASE_UNAVAILABLE";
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
export type ChangeFeed = components['schemas']['ChangeFeed'];
export type Customer = components['schemas']['Customer'];
export type ErrorBody = components['schemas']['ErrorBody'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type Job = components['schemas']['Job'];
export type JobStatus = components['schemas']['JobStatus'];
export type Media = components['schemas']['Media'];
export type Member = components['schemas']['Member'];
export type Note = components['schemas']['Note'];
export type NoteKind = components['schemas']['NoteKind'];
export type Operation = components['schemas']['Operation'];
export type OperationResult = components['schemas']['OperationResult'];
export type Organization = components['schemas']['Organization'];
export type Role = components['schemas']['Role'];
export type Scope = components['schemas']['Scope'];
export type ServiceItem = components['schemas']['ServiceItem'];
export type SharedRules = components['schemas']['SharedRules'];
export type StatusEvent = components['schemas']['StatusEvent'];
export type StoredMedia = components['schemas']['StoredMedia'];
export type SyncResponse = components['schemas']['SyncResponse'];
export type Template = components['schemas']['Template'];
export type User = components['schemas']['User'];
export type UserOrganization = components['schemas']['UserOrganization'];
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
