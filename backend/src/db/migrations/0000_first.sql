CREATE TABLE "companies" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "companies_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"signInCode" text NOT NULL,
	"erpKeyHash" text NOT NULL,
	"clock" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"taxId" text,
	"bankAccount" text,
	"currency" text NOT NULL,
	"locale" text DEFAULT 'en-GB' NOT NULL,
	"timeZone" text NOT NULL,
	"notDoneReasons" jsonb NOT NULL,
	CONSTRAINT "companies_signInCode_unique" UNIQUE("signInCode"),
	CONSTRAINT "companies_erpKeyHash_unique" UNIQUE("erpKeyHash")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"companyId" integer NOT NULL,
	"id" text NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"taxId" text,
	"address" text DEFAULT '' NOT NULL,
	"contactName" text,
	"phone" text,
	"email" text,
	"routeDay" integer,
	"creditLimit" numeric(24, 2) DEFAULT '0' NOT NULL,
	"balance" numeric(24, 2) DEFAULT '0' NOT NULL,
	"paymentDays" integer DEFAULT 0 NOT NULL,
	"rebateGroupId" text,
	"userId" text,
	"departmentId" text,
	"formerViewers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "customers_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"companyId" integer NOT NULL,
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"seriesCode" text NOT NULL,
	CONSTRAINT "devices_companyId_userId_id_pk" PRIMARY KEY("companyId","userId","id"),
	CONSTRAINT "devices_companyId_seriesCode_unique" UNIQUE("companyId","seriesCode")
);
--> statement-breakpoint
CREATE TABLE "feed" (
	"companyId" integer NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "feed_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"itemId" uuid NOT NULL,
	"requestHash" text NOT NULL,
	"entityId" text NOT NULL,
	"userId" text NOT NULL,
	"receivedAt" timestamp(3) with time zone NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"flags" text[] NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "feed_companyId_id_pk" PRIMARY KEY("companyId","id"),
	CONSTRAINT "feed_itemId_kind_companyId_unique" UNIQUE("itemId","kind","companyId")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"companyId" integer NOT NULL,
	"id" text NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"userId" text NOT NULL,
	"formerViewers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"startDate" date NOT NULL,
	"endDate" date,
	CONSTRAINT "plans_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"companyId" integer NOT NULL,
	"userId" text NOT NULL,
	"expiresAt" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"accountHash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expiresAt" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"companyId" integer NOT NULL,
	"id" text NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"userId" text NOT NULL,
	"formerViewers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"customerId" text,
	"planId" text,
	"position" integer,
	"title" text NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"dueDate" date NOT NULL,
	"checklist" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"reason" text,
	"reasonDetails" text,
	"notes" text DEFAULT '' NOT NULL,
	"finishedAt" timestamp(3) with time zone,
	"followUpOf" text,
	CONSTRAINT "tasks_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"companyId" integer NOT NULL,
	"id" text NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"username" text NOT NULL,
	"signInName" text NOT NULL,
	"passwordHash" text,
	"name" text,
	"warehouseId" text NOT NULL,
	"departmentId" text,
	"allDepartmentIds" text[] NOT NULL,
	CONSTRAINT "users_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "warehouses" (
	"companyId" integer NOT NULL,
	"id" text NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "warehouses_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed" ADD CONSTRAINT "feed_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warehouses" ADD CONSTRAINT "warehouses_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "customers_companyId_stamp_id_index" ON "customers" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "plans_companyId_stamp_id_index" ON "plans" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "sessions_companyId_userId_index" ON "sessions" USING btree ("companyId","userId");--> statement-breakpoint
CREATE INDEX "sessions_expiresAt_index" ON "sessions" USING btree ("expiresAt");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_expiresAt_index" ON "sign_in_attempts" USING btree ("expiresAt");--> statement-breakpoint
CREATE INDEX "tasks_companyId_stamp_id_index" ON "tasks" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "tasks_companyId_userId_customerId_index" ON "tasks" USING btree ("companyId","userId","customerId");--> statement-breakpoint
CREATE INDEX "users_companyId_stamp_id_index" ON "users" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "warehouses_companyId_stamp_id_index" ON "warehouses" USING btree ("companyId","stamp","id");