CREATE TABLE "address_points" (
	"street_id" integer NOT NULL,
	"number" text NOT NULL,
	"number_key" text NOT NULL,
	"unit_key" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "confirmed_pins" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "confirmed_pins_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"org_id" uuid NOT NULL,
	"job_id" uuid,
	"customer_id" uuid,
	"address" text NOT NULL,
	"address_key" text NOT NULL,
	"unit_key" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "postcodes" (
	"postcode_key" text NOT NULL,
	"country_code" text NOT NULL,
	"city" text NOT NULL,
	"postcode" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "postcodes_postcode_key_country_code_city_pk" PRIMARY KEY("postcode_key","country_code","city")
);
--> statement-breakpoint
CREATE TABLE "spelling_variants" (
	"variant" text NOT NULL,
	"word" text NOT NULL,
	CONSTRAINT "spelling_variants_variant_word_pk" PRIMARY KEY("variant","word")
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "streets_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"postcode" text NOT NULL,
	"name_key" text NOT NULL,
	"base_name_key" text NOT NULL,
	"city_key" text NOT NULL,
	"region_key" text NOT NULL,
	"postcode_key" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "confirmed_pins" ADD CONSTRAINT "confirmed_pins_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmed_pins" ADD CONSTRAINT "confirmed_pins_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmed_pins" ADD CONSTRAINT "confirmed_pins_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "address_points_street_id_number_key_index" ON "address_points" USING btree ("street_id","number_key");--> statement-breakpoint
CREATE INDEX "confirmed_pins_address_index" ON "confirmed_pins" USING btree ("org_id",md5("address_key"));--> statement-breakpoint
CREATE UNIQUE INDEX "confirmed_pins_job_id_index" ON "confirmed_pins" USING btree ("job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "confirmed_pins_customer_id_index" ON "confirmed_pins" USING btree ("customer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "streets_name_key_city_key_region_key_postcode_key_index" ON "streets" USING btree ("name_key","city_key","region_key","postcode_key");--> statement-breakpoint
CREATE INDEX "streets_base_name_key_index" ON "streets" USING btree ("base_name_key");