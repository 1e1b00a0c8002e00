import { staffApi } from "@/lib/api/staff-api";
import { staffProfileReceived } from "@/lib/store/staff-session-slice";

const staffAccountsApi = staffApi.injectEndpoints({
  endpoints: (build) => ({
    createSession: build.mutation({
      query: (data) => ({ url: "/staff/session", method: "POST", data }),
    }),

    getSessionUser: build.query({
      query: () => ({ url: "/staff/session" }),
      providesTags: ["Profile"],
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === "fulfilled") dispatch(staffProfileReceived(result.value.data));
      },
    }),

    changePassword: build.mutation({
      query: (data) => ({ url: "/staff/password", method: "PUT", data }),
    }),

    listUsers: build.query({
      query: () => ({ url: "/staff/users" }),
      transformResponse: (response) => response.items,
      providesTags: ["Team"],
    }),

    createUser: build.mutation({
      query: (data) => ({ url: "/staff/users", method: "POST", data }),
      invalidatesTags: ["Team"],
    }),

    updateUser: build.mutation({
      query: ({ userId, ...data }) => ({ url: `/staff/users/${userId}`, method: "PATCH", data }),
      invalidatesTags: ["Team", "Profile", "Queue"],
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useCreateSessionMutation,
  useCreateUserMutation,
  useGetSessionUserQuery,
  useListUsersQuery,
  useUpdateUserMutation,
} = staffAccountsApi;
