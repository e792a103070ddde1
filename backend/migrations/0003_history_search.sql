ALTER TABLE "customers" ADD COLUMN "search_text" text GENERATED ALWAYS AS (normalize_search_text(name || chr(10) || phone || chr(10) || regexp_replace(phone, '[^0-9]', '', 'g'))) STORED;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "search_text" text GENERATED ALWAYS AS (normalize_search_text('#' || number::text || chr(10) || bike || chr(10) || address)) STORED;--> statement-breakpoint
ALTER TABLE "notes" ADD COLUMN "sequence" bigint NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "notes_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "notes" ADD COLUMN "search_text" text GENERATED ALWAYS AS (normalize_search_text(body)) STORED;--> statement-breakpoint
CREATE INDEX "customers_search_text_index" ON "customers" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "jobs_search_text_index" ON "jobs" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "notes_search_text_index" ON "notes" USING gin ("search_text" gin_trgm_ops);